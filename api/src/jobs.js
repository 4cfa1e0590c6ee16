import { HOUR_MS } from "@wellness/core";
import { lt } from "drizzle-orm";
import cron from "node-cron";
import { jobRuns } from "./db/tables.js";

/** Of all the servers that ask for the same due time, one gets a yes. */
export async function claimRun(db, name, dueAt) {
  const claimed = await db
    .insert(jobRuns)
    .values({ name, lastDueAt: dueAt })
    .onConflictDoUpdate({ target: jobRuns.name, set: { lastDueAt: dueAt }, setWhere: lt(jobRuns.lastDueAt, dueAt) })
    .returning();
  return claimed.length > 0;
}

/** Runs each `{ name, schedule, run(context) }` on one server at each due time. Returns a function that stops them. */
export function scheduleJobs(context, jobs) {
  const running = new Map();

  async function runOnce({ name, run }, dueAt) {
    try {
      if (await claimRun(context.db, name, dueAt)) await run(context);
    } catch (err) {
      context.log.error({ err, job: name }, "job failed");
    } finally {
      running.delete(name);
    }
  }

  const tasks = jobs.map((job) => {
    const onDue = ({ date }) => running.has(job.name) || running.set(job.name, runOnce(job, new Date(Math.floor(date.getTime() / 1000) * 1000)));
    // By default a run is skipped when a busy process is a second late for it.
    return cron.schedule(job.schedule, onDue, { timezone: "UTC", missedExecutionTolerance: HOUR_MS, suppressMissedWarning: true });
  });

  return async () => {
    await Promise.all(tasks.map((task) => task.destroy()));
    await Promise.all(running.values());
  };
}
