import type { Step } from "@stomp/rules/plans/steps";
import type { Wording } from "../../../i18n/wording";
import { spokenDuration } from "../../recording/cues";
import { MAX_TRACK_LENGTH_M } from "../session/describe";
import { stepTexts } from "../session/texts";
import { guideTexts } from "./texts";

/** "Run fast. 2 of 5. 400 metres." Past the last step, that the session is complete. */
export function spokenStepOf(step: Step | undefined, wording: Wording): string {
  const t = guideTexts[wording.language];
  if (!step) return t("complete");
  const { kind, repeat, measure, length } = step;
  const parts = [
    stepTexts[wording.language](kind),
    repeat && t("repeat", { number: repeat.number, total: repeat.count }),
    measure === "movingS" ? spokenDuration(length, wording) : spokenDistance(length, wording),
  ];
  return `${parts.filter(Boolean).join(". ")}.`;
}

function spokenDistance(metres: number, { language, format }: Wording): string {
  const t = guideTexts[language];
  if (metres <= MAX_TRACK_LENGTH_M) return t("metres", { figure: Math.round(metres) });
  const count = Math.round((10 * metres) / format.distanceUnitM) / 10;
  return t(format.distanceUnit, { count, figure: count.toLocaleString(format.localeTag) });
}
