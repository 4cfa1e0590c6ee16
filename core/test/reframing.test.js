import { BLANK_THOUGHT_RECORD, feelingsShift, stepToResume } from "../src/index.js";

const sad = (before, after) => ({ name: "sad", before, after });

test("an unfinished record picks up at the first step that is missing", () => {
  const additions = [
    [{}, "situation"],
    [{ situation: "A meeting", thought: " " }, "thought"],
    [{ thought: "I ruined it" }, "feelings"],
    [{ feelings: [sad(80, null)] }, "traps"],
    [{ traps: ["labelling"] }, "balancedThought"],
    [{ balancedThought: "Part of it went well" }, "rerating"],
    [{ feelings: [sad(80, 0)] }, null],
    [{ traps: [] }, null],
  ];
  const record = { ...BLANK_THOUGHT_RECORD };
  for (const [fields, step] of additions) expect(stepToResume(Object.assign(record, fields))).toBe(step);
});

test.each([
  [[sad(80, 0)], "eased"],
  [[sad(50, 60), sad(50, 40)], "same"],
  [[sad(20, 30), sad(90, null)], "stronger"],
])("%j is %s", (feelings, shift) => expect(feelingsShift({ feelings })).toBe(shift));
