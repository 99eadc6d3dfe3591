import { repeatedPainOf } from "@stomp/rules/plans/insights";
import type { CalendarSession } from "@stomp/rules/plans/marks";
import { useTexts } from "../../i18n/wording";
import { Banner } from "../../ui/Banner";
import { planTexts } from "./texts";

export function PainAdvice({ sessions }: { sessions: CalendarSession[] }) {
  const t = useTexts(planTexts);
  const repeated = repeatedPainOf(sessions);
  const isRaceAtRisk = sessions.some(({ kind, followsPain }) => kind === "race" && followsPain);
  if (!repeated && !isRaceAtRisk) return null;
  const body = repeated ? t("repeatedPain", { times: repeated.painCount }) : t("painBeforeRace");
  return <Banner tone="warning" title={t("clinician")} body={body} />;
}
