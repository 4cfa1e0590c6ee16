// For when the library has no item to take the words from.
const PLAIN_HINTS = [
  { title: "What happened?", text: "Pick one moment: where you were, who was there, and what was said or done." },
  { title: "What went through your mind?", text: "Write the thought just as it came, however it sounds." },
  { title: "How did it feel?", text: "Choose the feelings that came with it, and how strong each was." },
  { title: "Any thinking traps?", text: "These are habits that every mind has. Choose any that fit, or none." },
  { title: "What is a fairer view?", text: "It needn't be cheerful, only true to all of the facts." },
  { title: "How does it feel now?", text: "Read your balanced thought again, and rate the same feelings." },
];

/** The free item that a record counts as when it wasn't started from one. */
export const USUAL_CONTENT_ID = "untangle-a-thought";

/** One `{ title, text }` for each step. */
export const hintsOf = (item) => (item?.steps.length === PLAIN_HINTS.length ? item.steps : PLAIN_HINTS);
