import { fieldErrors, handleKey, postSchema, pseudonymSchema } from "../src/index.js";

const problemWith = (handle) => fieldErrors(pseudonymSchema, { handle, acceptedTerms: true }).handle;

test.each([
  "Ana",
  "QuietFern",
  "night_owl_42",
  "Zoë",
  "Slow Heron",
  "modest.mouse",
  "badminton",
  "Dreamer1994",
  "SupportiveSam",
  "Spice Girl",
  "x".repeat(20),
])("%p is a fine handle", (handle) => expect(problemWith(handle)).toBeUndefined());

test.each([
  [/3 to 20/, ["", "ab", "  a  ", "x".repeat(21)]],
  [/contact details/, ["me@x.com", "fern.com", "2025550143", "call5550143", "sam_at_gmail", "SamDotCom", "insta_fern_22", "202-555-0143"]],
  [/letters and digits/, ["<b>hi</b>", "fe\u200brn", "🙂🙂🙂", "_fern", "fern\0"]],
  [
    /staff/,
    [
      "admin",
      "Moderator",
      "M0derat0r",
      "\u041coderator",
      "mod_sam",
      "ModSam",
      "the.staff",
      "Admin1",
      "WellnessTeam",
      "DrSmith",
      "deleted",
      "a_d_m_i_n",
    ],
  ],
  [/hurt/, ["kys_now", "KillYourself", "r3tard"]],
])("handles refused for %p", (reason, handles) => {
  for (const handle of handles) expect([handle, problemWith(handle)]).toEqual([handle, expect.stringMatching(reason)]);
});

test("handles that look alike share a key, and others don't", () => {
  expect(new Set(["Warm Willow", "warmwillow", "WARM_W1LL0W", "warrn.vvillow", "W\u0430rmWíIIow"].map(handleKey)).size).toBe(1);
  expect(handleKey("Warm Willow")).not.toBe(handleKey("Warm Pillow"));
});

test("writing keeps its lines and emoji, and loses what can't be shown", () => {
  expect(postSchema.parse({ body: " one\r\ntwo\0 \u202e👩‍👧 " }).body).toBe("one\ntwo 👩‍👧");
});
