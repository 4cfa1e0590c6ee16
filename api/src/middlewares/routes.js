import { pipeline } from "node:stream/promises";
import { promisify } from "node:util";
import { parseInput } from "@wellness/core";
import express from "express";
import { accountDeleted, isDeletedSession } from "../features/accounts/sessions.js";
import { bearerToken, checkAccess } from "./access.js";
import { asHttpError } from "./errors.js";

const USUAL_BODY_BYTES = 100_000;

// A request under way when its account is deleted trips over the missing rows. If this check fails too, the first error is the one to report.
const wasDeletedMeanwhile = ({ db }, { tokenHash }) => isDeletedSession(db, tokenHash).catch(() => false);

/** Answers with a stream. A caller who hangs up is no error: players do so whenever they seek. */
export const sendStream = (source, response) =>
  pipeline(source, response).catch((error) => {
    if (error.code !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
  });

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
    const { user, session } = await checkAccess(route.access, context, bearerToken(request));
    const call = { context, request, response, user, session };
    if (route.body) await readJson(request, response);
    for (const part of ["params", "query", "body"]) if (route[part]) call[part] = parseInput(route[part], request[part] ?? {});
    try {
      const reply = await route.handle(call);
      if (!response.headersSent) response.status(route.status ?? 200).json(reply ?? {});
    } catch (error) {
      if (session && !asHttpError(error) && (await wasDeletedMeanwhile(context, session))) throw accountDeleted();
      throw error;
    }
  });
}
