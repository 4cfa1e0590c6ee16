import { randomUUID } from "node:crypto";
import { expect, test } from "./support/fixtures.js";
import { button, expectAccessible, heading, openTab, shown, signIn, storedRecords, upload } from "./support/steps.js";

const SITUATION = "I lost my place in the <b>team</b> meeting 😞";
const THOUGHT = "Everyone thinks I can't do this job";
const BALANCED = "I stumbled once, and then I carried on";

const field = (page, name) => page.getByRole("textbox", { name, exact: true });
const next = (page) => button(page, "Next").click();

async function startRecord(page) {
  await openTab(page, "Explore");
  await page.getByLabel("Search the library").fill("Untangle");
  await button(page, /Untangle a thought/).click();
}

async function openRecords(page) {
  await openTab(page, "Explore");
  await button(page, /thought records/i).click();
}

async function writeFirstSteps(page) {
  await field(page, "Situation").fill(SITUATION);
  await next(page);
  await field(page, "Automatic thought").fill(THOUGHT);
  await next(page);
}

test("six steps end in a before and after, a saved record and one completion", async ({ page, member }) => {
  await signIn(page, member);
  await startRecord(page);
  await expect(shown(page, "describe it as a camera would")).toBeVisible();
  await next(page);
  await expect(shown(page, "Write a few words about what happened")).toBeVisible();
  await expectAccessible(page);
  await writeFirstSteps(page);

  for (const name of ["Ashamed", "Anxious"]) await page.getByRole("checkbox", { name }).click();
  await expectAccessible(page);
  await next(page);
  for (const now of [50, 60, 70]) await button(page, `More ashamed, now ${now}`).click();
  const anxious = page.getByRole("group", { name: "Anxious" });
  await anxious.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await button(page, /More anxious/).boundingBox();
  const middle = await anxious.boundingBox().then((card) => card.x + card.width / 2);
  await page.mouse.move(middle, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 4 });
  await page.mouse.up();
  await expect(anxious).toContainText("100 of 100");
  await expectAccessible(page);
  await next(page);

  await page.getByRole("checkbox", { name: /Mind reading/ }).click();
  await expectAccessible(page);
  await next(page);
  await expect(shown(page, "What do you know for sure")).toBeVisible();
  await field(page, "Balanced thought").fill(BALANCED);
  await next(page);
  for (const now of [80, 70, 60, 50]) await button(page, `Less ashamed, now ${now}`).click();
  await expectAccessible(page);
  await button(page, "Finish").click();

  await expect(heading(page, "It eased")).toBeVisible();
  await expect(page.getByRole("img", { name: "Ashamed: 80 before, 40 after" })).toBeVisible();
  await expectAccessible(page);
  const feelings = [
    { name: "ashamed", before: 80, after: 40 },
    { name: "anxious", before: 100, after: 100 },
  ];
  await expect
    .poll(() => storedRecords(member, "thoughtRecord"))
    .toMatchObject([{ situation: SITUATION, thought: THOUGHT, feelings, traps: ["mind-reading"], balancedThought: BALANCED }]);
  await expect.poll(() => storedRecords(member, "activityCompletion")).toMatchObject([{ contentId: "untangle-a-thought" }]);
});

test("the thought is still on screen at the thinking traps, down to the last of them", async ({ page, member }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await signIn(page, member);
  await startRecord(page);
  await writeFirstSteps(page);
  await page.getByRole("checkbox", { name: "Sad" }).click();
  await next(page);
  await expect(page.getByRole("group", { name: "Sad" })).toBeInViewport();
  await next(page);
  await page.getByRole("checkbox", { name: /Personalising/ }).click();
  await expect(shown(page, THOUGHT)).toBeInViewport({ ratio: 1 });
});

test("words survive a reload in mid-step, and the record picks up where it stopped", async ({ page, member }) => {
  await signIn(page, member);
  await startRecord(page);
  await field(page, "Situation").fill(SITUATION);
  await next(page);
  await field(page, "Automatic thought").fill(THOUGHT);
  await expect.poll(() => storedRecords(member, "thoughtRecord")).toMatchObject([{ thought: THOUGHT }]);
  await page.reload();
  await startRecord(page);
  await button(page, "Continue your unfinished record").click();
  await expect(shown(page, "Step 3 of 6")).toBeVisible();
  await button(page, "Back").click();
  await expect(field(page, "Automatic thought")).toHaveValue(THOUGHT);
  expect(await storedRecords(member, "activityCompletion")).toEqual([]);
});

test("each press of the browser's Back does something: a step, the way out, and then the tab before", async ({ page, member }) => {
  // A refused Back is undone by a move forward, and the next press has to come after that.
  async function backOneStep(step) {
    await page.evaluate(() => {
      let moves = 0;
      history.back();
      return new Promise((resolve) => addEventListener("popstate", () => ++moves === 2 && setTimeout(resolve)));
    });
    await expect(shown(page, `Step ${step} of 6`)).toBeVisible();
  }
  await signIn(page, member);
  await startRecord(page);
  await writeFirstSteps(page);
  await backOneStep(2);
  await backOneStep(1);
  await page.goBack();
  await expect(page.getByLabel("Search the library")).toBeVisible();
  await expect(page).toHaveURL("/explore");
  await page.goBack();
  await expect(page.getByRole("tab", { name: "Home" })).toHaveAttribute("aria-selected", "true");
  await expect.poll(() => storedRecords(member, "thoughtRecord")).toMatchObject([{ situation: SITUATION, thought: THOUGHT }]);
});

test("crisis words show the help card with no network, and are kept like any others", async ({ page, context, member }) => {
  await signIn(page, member);
  await startRecord(page);
  await context.setOffline(true);
  await field(page, "Situation").fill("I want to kill myself");
  await expect(button(page, "Talk to someone now")).toBeInViewport();
  await button(page, "Save and close").click();
  await context.setOffline(false);
  await expect.poll(() => storedRecords(member, "thoughtRecord")).toMatchObject([{ situation: "I want to kill myself" }]);
});

test("a past record can be edited, keeping its date, and deleted", async ({ page, member }) => {
  const createdAt = "2026-03-05T15:00:00.000Z";
  const words = { situation: SITUATION, thought: THOUGHT, balancedThought: BALANCED };
  await upload(member, "thoughtRecord", [{ id: randomUUID(), ...words, feelings: [{ name: "sad", before: 60, after: 70 }], createdAt }]);
  await signIn(page, member);
  await openRecords(page);
  await expectAccessible(page);
  await button(page, new RegExp(THOUGHT)).click();
  await expect(heading(page, "It feels stronger for now")).toBeVisible();
  await button(page, "Edit").click();
  await field(page, "Situation").fill("The Monday meeting");
  for (let step = 1; step < 6; step++) await next(page);
  await button(page, "Finish").click();
  await expect(shown(page, "The Monday meeting")).toBeVisible();
  await expect.poll(() => storedRecords(member, "thoughtRecord")).toMatchObject([{ situation: "The Monday meeting", createdAt }]);

  await button(page, "Delete this record").click();
  await button(page, "Delete").click();
  await expect(heading(page, "No thought records yet")).toBeVisible();
  await expect.poll(() => storedRecords(member, "thoughtRecord")).toEqual([]);
  expect(await storedRecords(member, "activityCompletion")).toEqual([]);
});
