export const breathingSeconds = ({ inSec, outSec, rounds }) => (inSec + outSec) * rounds;

/** A paced breath at some moment: `phase` ("in", "out" or "done"), `round` from 1, and the `secondsLeft` in that phase. */
export function breathAt(pace, elapsedSec) {
  const { inSec, outSec, rounds } = pace;
  if (elapsedSec >= breathingSeconds(pace)) return { phase: "done", round: rounds, secondsLeft: 0 };
  const cycle = inSec + outSec;
  const round = Math.floor(elapsedSec / cycle) + 1;
  const into = elapsedSec % cycle;
  return into < inSec ? { phase: "in", round, secondsLeft: inSec - into } : { phase: "out", round, secondsLeft: cycle - into };
}

/** 75 is "1:15". */
export function minutesAndSeconds(seconds) {
  const whole = Math.max(0, Math.floor(seconds));
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, "0")}`;
}
