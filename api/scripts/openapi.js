// Writes docs/openapi.json from the route declarations and core's schemas. With --check it only says whether the file is current.
import { readFileSync, writeFileSync } from "node:fs";
import { isDeepStrictEqual } from "node:util";
import { OpenAPIRegistry, OpenApiGeneratorV31, extendZodWithOpenApi } from "@asteasolutions/zod-to-openapi";
import { RECORD_TYPES, instantSchema } from "@wellness/core";
import { z } from "zod";
import { FEATURES } from "../src/features/index.js";

const FILE = new URL("../../docs/openapi.json", import.meta.url);
const { version } = JSON.parse(readFileSync(new URL("../package.json", import.meta.url), "utf8"));

const WHO_MAY_CALL = {
  public: "Anyone may call this.",
  account: "Needs a session.",
  member: "Needs a session of a member who has given consent.",
  moderator: "Needs a moderator's session.",
  operator: "Needs the operator token.",
};

extendZodWithOpenApi(z);
const registry = new OpenAPIRegistry();
for (const name of ["session", "operator"]) registry.registerComponent("securitySchemes", name, { type: "http", scheme: "bearer" });

const json = (schema) => ({ "application/json": { schema } });
const errorSchema = registry.register("Error", z.object({ error: z.object({ code: z.string(), message: z.string() }) }));

const stamps = { updatedAt: instantSchema.optional(), deletedAt: instantSchema.nullish() };
const records = Object.fromEntries(
  Object.entries(RECORD_TYPES).map(([type, { schema }]) => [type, registry.register(type[0].toUpperCase() + type.slice(1), schema.extend(stamps))]),
);
const tombstone = registry.register("Tombstone", z.object({ id: z.string(), updatedAt: stamps.updatedAt, deletedAt: instantSchema }));
const changeOf = ([type, record]) => z.object({ type: z.literal(type), record: record.or(tombstone) });
const changes = z.array(registry.register("Change", z.union(Object.entries(records).map(changeOf))));

// These routes check each record by its type after the body is read, so their declarations can't name the records.
const RECORD_ROUTES = {
  "put /checkins/:id": { body: records.checkIn.partial({ id: true }), reply: records.checkIn.or(tombstone) },
  "post /sync": {
    body: z.object({ changes }),
    reply: z.object({ accepted: z.number().int(), refused: z.array(errorSchema.extend({ index: z.number().int() })) }),
  },
  "get /sync": { reply: z.object({ changes, cursor: z.string(), more: z.boolean(), reset: z.boolean() }) },
};

for (const route of FEATURES.flatMap((feature) => feature.routes ?? [])) {
  const { method, path, summary, access, params, query, body, reply, status = 200 } = { ...route, ...RECORD_ROUTES[`${route.method} ${route.path}`] };
  registry.registerPath({
    method,
    path: path.replace(/:(\w+)/g, "{$1}"),
    summary,
    description: WHO_MAY_CALL[access],
    security: access === "public" ? [] : [{ [access === "operator" ? "operator" : "session"]: [] }],
    request: { params, query, body: body && { required: true, content: json(body) } },
    responses: {
      [status]: { description: "Done", content: reply && json(reply) },
      default: { description: "Refused or failed", content: json(errorSchema) },
    },
  });
}

const generated = new OpenApiGeneratorV31(registry.definitions).generateDocument({ openapi: "3.1.0", info: { title: "Wellness API", version } });
const text = `${JSON.stringify(generated, null, 2)}\n`;

if (!process.argv.includes("--check")) {
  writeFileSync(FILE, text);
} else if (!isDeepStrictEqual(JSON.parse(readFileSync(FILE, "utf8")), JSON.parse(text))) {
  console.error('docs/openapi.json is out of date. Run "npm run openapi".');
  process.exitCode = 1;
}
