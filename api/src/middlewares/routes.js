import { promisify } from "node:util";
import { parseInput } from "@wellness/core";
import express from "express";
import { bearerToken, checkAccess } from "./access.js";

const USUAL_BODY_BYTES = 100_000;

/**
 * Mounts a route from its declaration:
 * `{ method, path, summary, access, params?, query?, body?, bodyBytes?, status?, handle }`.
 * `params`, `query` and `body` are zod schemas. Without `body` the request's stream is left unread.
 * `handle({ context, user, session, params, query, body, request, response })` returns the JSON reply, or answers by itself.
 */
export function mountRoute(app, context, route) {
  // Callers sign in with a header, never a cookie, so the content type guards nothing and any is read as JSON.
  const readJson = promisify(express.json({ limit: route.bodyBytes ?? USUAL_BODY_BYTES, type: () => true }));

  app[route.method](route.path, async (request, response) => {
    response.setHeader("Cache-Control", "no-store");
    const call = { context, request, response, ...(await checkAccess(route.access, context, bearerToken(request))) };
    if (route.body) await readJson(request, response);
    for (const part of ["params", "query", "body"]) if (route[part]) call[part] = parseInput(route[part], request[part] ?? {});
    const reply = await route.handle(call);
    if (!response.headersSent) response.status(route.status ?? 200).json(reply ?? {});
  });
}
