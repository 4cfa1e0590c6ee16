import { addDays, importPlanSteps } from "../../src/index.js";
import { NOW, aDevice, daylio } from "./device.js";

const ROWS = 4500;
const dayAt = (index) => addDays("2025-12-31", -index);
const rowsWith = (note) => Array.from({ length: ROWS }, (_, index) => `${dayAt(index)},20:00,good,,${note(index)}`);

const archiveOf = (checkIn) => JSON.stringify({ format: "wellness-export", version: 1, records: { checkIn } });

test.each(["CSV", "JSON"])("no step of planning a long %s file goes through all its rows", (kind) => {
  const csv = daylio(...rowsWith(String));
  const device = aDevice();
  device.import(csv);
  let calls = 0;
  const counted = (result) => (calls++, result);
  const diary = { ...device.diary, find: (type, id) => counted(device.diary.find(type, id)) };
  const steps = importPlanSteps(kind === "CSV" ? csv : archiveOf(device.live()), { diary, offsetAt: () => counted(0), now: NOW });

  let [step, most] = [{}, 0];
  while (!step.done) {
    calls = 0;
    step = steps.next();
    most = Math.max(most, calls);
  }
  expect(step.value).toMatchObject({ alreadyHere: ROWS, fresh: [] });
  expect(most).toBeLessThan(ROWS);
});

test.each([
  ["plain notes", "", (index) => `n${index}`, 1],
  ["notes of two lines", "", (index) => `"n${index}\nmore"`, 2],
  ["a byte order mark on each row", "\ufeff", (index) => `n${index}`, 1],
])("with %s, no row is lost or doubled between steps, and lines keep their numbers", (_, prefix, note, linesInRow) => {
  const { fresh, problems } = aDevice().plan(daylio(...rowsWith(note).map((row) => prefix + row), "never,20:00,good,,"));
  expect(fresh.map(({ record }) => record.note.split("\n")[0])).toEqual(Array.from({ length: ROWS }, (_, index) => `n${index}`));
  expect(problems).toMatchObject([{ line: 2 + ROWS * linesInRow }]);
});
