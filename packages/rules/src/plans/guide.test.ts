import { expect, test } from "vitest";
import { GUIDE_START, nextCue } from "./guide";
import type { Step } from "./steps";

const tempo: Step = {
  kind: "tempo",
  length: 600,
  measure: "distanceM",
  pace: { slowMps: 3, fastMps: 4 },
};

/** Each cue of a steady run of 160 seconds, with its time. */
function cuesAt(speedMps: number, steps: Step[]) {
  const cues: string[] = [];
  let state = GUIDE_START;
  for (let movingS = 1; movingS <= 160; movingS++) {
    const next = nextCue(steps, state, { movingS, speedMps, distanceM: movingS * speedMps });
    if (!next) continue;
    state = next.state;
    cues.push(`${movingS} ${next.cue}`);
  }
  return cues;
}

test("each step ends after its own distance or time", () => {
  const walk: Step = { kind: "walk", length: 5, measure: "movingS", pace: null };

  expect(cuesAt(4, [walk, tempo])).toEqual(["5 nextStep", "155 nextStep"]);
});

test("too fast is said once the pace has settled, and then once a minute", () => {
  expect(cuesAt(5, [tempo])).toEqual(["25 tooFast", "85 tooFast", "120 nextStep"]);
});

test("a tempo can be too slow and an easy run cannot", () => {
  expect(cuesAt(2, [tempo])).toContain("25 tooSlow");
  expect(cuesAt(2, [{ ...tempo, kind: "easy" }])).toEqual([]);
});
