import { scheduleJobs } from "../src/jobs.js";
import { startTestServer } from "./support/server.js";

test("a job still runs when the process was busy at its due time", async () => {
  const server = await startTestServer();
  const due = new Date(Date.now() + 2000);
  const schedule = `${due.getUTCSeconds()} ${due.getUTCMinutes()} ${due.getUTCHours()} * * *`;
  let stopJobs;
  const ran = new Promise((resolve) => (stopJobs = scheduleJobs(server.context, [{ name: "daily", schedule, run: () => resolve("ran") }])));
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 3500);
  expect(await ran).toBe("ran");
  await stopJobs();
  await server.stop();
});
