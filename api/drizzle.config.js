export default { dialect: "postgresql", schema: "./src/**/tables.js", out: "./src/db/migrations", casing: "snake_case" };
