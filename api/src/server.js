import { EventEmitter, once } from "node:events";
import { createHttpServer } from "./app.js";
import { openKeyring, requireMatchingMode } from "./db/facts.js";
import { openDatabase } from "./db/open.js";
import { OperatorError } from "./errors.js";
import { FEATURES } from "./features/index.js";
import { scheduleJobs } from "./jobs.js";
import { createLimits } from "./limits.js";
import { createLog } from "./log.js";
import { OPERATOR_TOKEN_FILE, secretFromFile } from "./secrets.js";
import { localAddress, readSettings, requireLiveSettings } from "./settings.js";
import { createConsoleMailer, createSmtpMailer } from "./third-parties/mail.js";

const SHUTDOWN_GRACE_MS = 5000;

const fromFeatures = (part) => FEATURES.flatMap((feature) => feature[part] ?? []);

async function listen(httpServer, { PORT, HOST }) {
  try {
    await once(httpServer.listen(PORT, HOST), "listening");
  } catch (error) {
    if (error.code === "EADDRINUSE") throw new OperatorError(`Port ${PORT} is already in use. Stop what is using it, or set another PORT.`);
    throw new OperatorError(`Can't listen on HOST ${HOST} and PORT ${PORT} (${error.code}).`);
  }
}

/** Stops taking requests, and gives those under way a moment to finish. */
async function drain(httpServer) {
  const closeIdle = setInterval(() => httpServer.closeIdleConnections(), 50);
  const closeAll = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await new Promise((resolve) => httpServer.close(resolve));
  clearInterval(closeIdle);
  clearTimeout(closeAll);
}

/** Starts the API, the sockets and the web app. Gives `{ url, context, stop }`. */
export async function startServer({ environment = process.env, demo = false, now = Date.now, print = console.log, logDestination } = {}) {
  const settings = readSettings(environment, Object.assign({}, ...fromFeatures("settings")));
  if (!demo) requireLiveSettings(settings);
  const log = createLog(settings.LOG_LEVEL, logDestination);
  const { db, pool, maintain, close } = await openDatabase(settings, log);

  const cleanUps = [close];
  async function stop() {
    while (cleanUps.length > 0) await cleanUps.pop()();
  }

  try {
    await requireMatchingMode(db, demo);
    const keyring = await openKeyring(db, settings, demo);
    const context = {
      settings,
      demo,
      now,
      log,
      db,
      pool,
      keyring,
      limits: createLimits({ pool, keyring }),
      mailer: demo ? createConsoleMailer(print) : createSmtpMailer(settings),
      operatorToken: settings.OPERATOR_TOKEN ?? secretFromFile(settings.DATA_DIR, OPERATOR_TOKEN_FILE),
      events: new EventEmitter(),
      features: FEATURES,
    };
    for (const start of fromFeatures("start")) cleanUps.push((await start(context)) ?? (() => {}));

    const httpServer = createHttpServer(context, fromFeatures("routes"));
    cleanUps.push(() => drain(httpServer));
    for (const attach of fromFeatures("attach")) cleanUps.push(await attach(context, httpServer));
    await listen(httpServer, settings);

    const url = localAddress({ ...settings, PORT: httpServer.address().port });
    context.publicUrl = settings.PUBLIC_URL ?? url;
    const upkeep = maintain ? [{ name: "embedded-upkeep", schedule: "*/5 * * * *", run: maintain }] : [];
    cleanUps.push(scheduleJobs(context, [...upkeep, ...fromFeatures("jobs")]));
    return { url, context, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
