packages:
  - app
  - api
  - core
ignoredBuiltDependencies:
  - esbuild
  - unrs-resolver
# The browser tests and benchmarks import these. They are not in package.json because npm reads that file
# when it installs from a git URL, and it doesn't know "workspace:".
packageExtensions:
  wellness:
    dependencies:
      "@wellness/api": "workspace:*"
      "@wellness/core": "workspace:*"
