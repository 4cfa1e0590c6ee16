/** A thought record stores the ids. */
export const THINKING_TRAPS = [
  {
    id: "all-or-nothing",
    name: "All or nothing",
    meaning: "Anything short of perfect counts as failure.",
    example: "I missed one day, so the whole plan is ruined.",
    question: "What lies between the two extremes?",
  },
  {
    id: "overgeneralising",
    name: "Overgeneralising",
    meaning: "One moment turns into always or never.",
    example: "This always happens to me.",
    question: "When has it gone differently, even a little?",
  },
  {
    id: "mental-filter",
    name: "Mental filter",
    meaning: "One bad detail fills the whole picture.",
    example: "All I can think about is that one remark.",
    question: "What else happened that you are leaving out?",
  },
  {
    id: "discounting-the-positive",
    name: "Discounting the positive",
    meaning: "The good part gets explained away.",
    example: "They only said that to be polite.",
    question: "If the good part did count, what would it tell you?",
  },
  {
    id: "mind-reading",
    name: "Mind reading",
    meaning: "A guess about what someone thinks feels like a fact.",
    example: "She hasn't replied, so she's fed up with me.",
    question: "What do you know for sure, and what else could explain it?",
  },
  {
    id: "fortune-telling",
    name: "Fortune telling",
    meaning: "The ending seems settled before it has happened.",
    example: "There's no point in going. It will be awful.",
    question: "What other ways could this turn out?",
  },
  {
    id: "catastrophising",
    name: "Catastrophising",
    meaning: "The worst outcome looks like the likeliest one.",
    example: "One mistake and I'll lose my job.",
    question: "What is most likely, and how would you cope if it were hard?",
  },
  {
    id: "emotional-reasoning",
    name: "Emotional reasoning",
    meaning: "A strong feeling is taken as proof.",
    example: "I feel useless, so I must be.",
    question: "How would the same facts look on a calmer day?",
  },
  {
    id: "shoulds",
    name: "Shoulds",
    meaning: "A strict rule leaves no room for being human.",
    example: "I should be able to handle this alone.",
    question: "Would you hold someone you love to this rule?",
  },
  {
    id: "labelling",
    name: "Labelling",
    meaning: "One harsh word stands in for a whole person.",
    example: "I'm an idiot.",
    question: "How would you describe what happened without the label?",
  },
  {
    id: "personalising",
    name: "Personalising",
    meaning: "You carry the blame for something with many causes.",
    example: "The evening was flat because of me.",
    question: "What else played a part, outside your control?",
  },
];

/** A trap that this version doesn't know is shown as it was stored. */
export const trapName = (id) => THINKING_TRAPS.find((trap) => trap.id === id)?.name ?? id;
