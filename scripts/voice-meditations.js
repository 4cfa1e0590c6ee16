// Speaks the script of each meditation whose voice is "synthetic" into its audioFile.
// Usage: node scripts/voice-meditations.js [meditation.json ...]. Needs festival, festvox-us-slt-hts, sox and lame.
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";
import { meditationSchema, parseInput } from "@wellness/core";

const STARTER_MEDITATIONS = fileURLToPath(new URL("../api/content/meditations", import.meta.url));
const SAMPLE_RATE = 22_050;
const SPEED = 0.85;
const SENTENCE_GAP_SEC = 0.7;
const RAW_AUDIO = `-t raw -r ${SAMPLE_RATE} -e signed -b 16 -c 1 -L`.split(" ");
const VOICE = `(begin (voice_cmu_us_slt_arctic_hts) (set! hts_engine_params (cons '("-r" ${SPEED}) hts_engine_params)))`;

const run = (program, words, input) => execFileSync(program, words, { input, maxBuffer: 2 ** 30, stdio: ["pipe", "pipe", "inherit"] });
const silence = (seconds) => Buffer.alloc(2 * Math.round(seconds * SAMPLE_RATE));

// Files, not pipes: Festival and lame go back to finish their headers, which in a pipe ends each sentence with a click.
const scratch = mkdtempSync(join(tmpdir(), "voice-"));
const [SENTENCE, WHOLE, LEVELLED] = ["sentence.wav", "whole.raw", "levelled.wav"].map((name) => join(scratch, name));
process.on("exit", () => rmSync(scratch, { recursive: true }));

function speak(sentence) {
  // Festival reads only ASCII.
  run("text2wave", ["-o", SENTENCE, "-eval", VOICE], sentence.replace(/[‘’]/g, "'").replace(/[“”]/g, '"'));
  return run("sox", ["-R", SENTENCE, ...RAW_AUDIO, "-", "gain", "-3", "fade", "0.03", "-0", "0.03"]);
}

function record(steps, destination) {
  const parts = steps.flatMap(({ text, pauseSec }) => [
    ...text.split(/(?<=[.?!])\s+/).flatMap((sentence) => [speak(sentence), silence(SENTENCE_GAP_SEC)]),
    silence(pauseSec),
  ]);
  writeFileSync(WHOLE, Buffer.concat([silence(1), ...parts]));
  run("sox", ["-R", ...RAW_AUDIO, WHOLE, LEVELLED, "gain", "-n", "-3"]);
  // A constant bit rate keeps seeking exact.
  run("lame", ["--quiet", "--cbr", "-b", "32", LEVELLED, destination]);
}

const starterFiles = () => readdirSync(STARTER_MEDITATIONS).map((name) => join(STARTER_MEDITATIONS, name));
const files = process.argv.length > 2 ? process.argv.slice(2) : starterFiles().filter((file) => file.endsWith(".json"));

for (const file of files) {
  const { voice, steps, audioFile } = parseInput(meditationSchema, JSON.parse(readFileSync(file, "utf8")));
  if (voice !== "synthetic") continue;
  record(steps, join(dirname(file), audioFile));
  console.log(`Wrote ${audioFile}`);
}
