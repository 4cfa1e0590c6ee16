const OUR_JUDGEMENT = "We include it on our own judgement, and have not checked it against trials.";

/** What is known of each technique. An item that gives no `evidence` of its own gets this. */
export const EVIDENCE = {
  activation: "Across trials of online CBT for depression, courses that included behavioural activation tended to help more (Furukawa 2021).",
  "thought-record":
    "In a large trial of CBT skills taught by phone app, practising this way of examining thoughts eased mild symptoms of depression (the RESiLIENT trial).",
  "worry-time": "A review of trials found that putting worry off to a set time reduced daily worrying by a small amount (Dippel and colleagues).",
  "problem-solving":
    "In a large trial of CBT skills taught by phone app, practising step-by-step problem solving eased mild symptoms of depression (the RESiLIENT trial).",
  breathing:
    "A review of trials found that breathing practice lowered stress by a small to medium amount (Fincham 2023). Calming the body also eases anger, where venting does not (Kjærvik and Bushman 2024).",
  "muscle-relaxation":
    "Long used for tension. It is not the best first choice for panic (Pompoli 2018) or for low mood (Furukawa 2021), where other techniques did better.",
  grounding: `Grounding is widely taught for moments of panic or feeling far away. ${OUR_JUDGEMENT}`,
  "graded-steps": `Facing things in small steps is a usual part of CBT for anxiety. ${OUR_JUDGEMENT}`,
  "sleep-habits":
    "Across trials of CBT for insomnia, keeping bed for sleep and getting up at a steady time were among the parts that helped. General sleep tips alone did little (Furukawa 2024).",
  "self-compassion": "A review of trials found that practising self-compassion reduced self-criticism, stress and low mood (Ferrari 2019).",
  connection: "In a review of ways to ease loneliness, those that tested people's gloomy predictions about others helped most (Masi 2011).",
  assertion:
    "In a large trial of CBT skills taught by phone app, practising assertion eased mild symptoms of depression (the RESiLIENT trial). Venting does not ease anger (Kjærvik and Bushman 2024).",
  boundaries: `Protecting time to recover is common advice for burnout, and no substitute for a lighter load. ${OUR_JUDGEMENT}`,
  savouring: `Savouring comes from positive psychology. ${OUR_JUDGEMENT}`,
  values: `Acting on your values is part of several talking therapies. ${OUR_JUDGEMENT}`,
  mindfulness: `Mindfulness is widely taught for stress and worry, and does not suit everyone. ${OUR_JUDGEMENT}`,
  "body-scan": `Body scans are part of most mindfulness courses, and are best left alone during panic. ${OUR_JUDGEMENT}`,
  gratitude: `Gratitude exercises come from positive psychology, and can grate on a very low day. ${OUR_JUDGEMENT}`,
};
