const LABELS = {
  activation: "Behavioural activation",
  "thought-record": "Thought record",
  "worry-time": "Worry time",
  "problem-solving": "Problem solving",
  breathing: "Slow breathing",
  "muscle-relaxation": "Muscle relaxation",
  grounding: "Grounding",
  "graded-steps": "Small graded steps",
  "sleep-habits": "Sleep habits",
  "self-compassion": "Self-compassion",
  connection: "Connection",
  assertion: "Speaking up",
  boundaries: "Boundaries and rest",
  savouring: "Savouring",
  values: "Values",
  mindfulness: "Mindfulness",
  "body-scan": "Body scan",
  gratitude: "Gratitude",
};

export const TECHNIQUES = Object.keys(LABELS);

/** A newer server may know a technique that this app does not. */
export const techniqueLabel = (technique) => LABELS[technique] ?? technique;
