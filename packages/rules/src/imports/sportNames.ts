import type { Sport } from "../activities/sport";

const MAX_NAME_LENGTH = 100;
/** The first match wins, so the indoor kinds come before their sports. */
const SPORT_WORDS: [RegExp, Sport][] = [
  [/treadmill|(virtual|indoor).*(run|walk)|(run|walk).*(virtual|indoor)/i, "treadmill"],
  [
    /spin|(virtual|indoor).*(cycl|bik|ride)|(cycl|bik).*(virtual|indoor|stationary)/i,
    "indoorCycle",
  ],
  [/motor|\be[-_ ]?(bik|mountain)/i, "other"],
  [/run|jog/i, "run"],
  [/walk/i, "walk"],
  [/hik|mountaineer/i, "hike"],
  [/cycl|bik|ride/i, "cycle"],
  [/swim/i, "swim"],
  [/strength|weight|crossfit/i, "strength"],
  [
    /ski|skat|snow|row|kayak|canoe|paddl|surf|sail|golf|yoga|climb|ball|soccer|tennis|elliptical|fitness|training|cardio|hiit/i,
    "other",
  ],
];

/** The sport behind a name such as "trail_running" or "Virtual Ride"; null if it names none. */
export function sportNamed(name: string | null | undefined): Sport | null {
  const words = (name ?? "").slice(0, MAX_NAME_LENGTH);
  return SPORT_WORDS.find(([pattern]) => pattern.test(words))?.[1] ?? null;
}
