packages:
  - app
  - api
  - core
ignoredBuiltDependencies:
  - esbuild
  - unrs-resolver
