import type { ChampionshipSummary } from "@stomp/contract/championships/schemas";
import type { ChampionshipKind } from "@stomp/rules/championships/championship";
import { DAY_MS } from "@stomp/rules/time";
import LandPlot from "lucide-react-native/icons/land-plot";
import Route from "lucide-react-native/icons/route";
import Scale from "lucide-react-native/icons/scale";
import Users from "lucide-react-native/icons/users";
import { useFormat, useTexts } from "../../i18n/wording";
import type { IconSource } from "../../ui/Icon";
import type { ColourName } from "../../ui/theme";
import { useNowMs } from "../../ui/useNow";
import { championshipTexts } from "./texts";

export const KIND_LOOKS: Record<ChampionshipKind, { icon: IconSource; colour: ColourName }> = {
  distance: { icon: Route, colour: "blue" },
  territory: { icon: LandPlot, colour: "orange" },
  weightLoss: { icon: Scale, colour: "teal" },
  team: { icon: Users, colour: "violet" },
};

export function useScoreFigure(
  kind: ChampionshipKind,
  score: number,
): { value: string; unit: string } {
  const t = useTexts(championshipTexts);
  const format = useFormat();
  if (kind === "territory")
    return { value: format.number(score), unit: t("cells", { count: score }) };
  if (kind === "weightLoss") return { value: format.number(score, 2), unit: "%" };
  return { value: format.distanceFigure(score, 1), unit: format.distanceUnit };
}

/** "Live · 24 days left". */
export function useStateText({ state, startAtMs, endAtMs }: ChampionshipSummary): string {
  const t = useTexts(championshipTexts);
  const format = useFormat();
  const daysLeft = Math.floor((endAtMs - useNowMs()) / DAY_MS);
  if (state === "open") return t("startsAt", { time: format.dateTime(startAtMs) });
  if (state !== "live") return t(state);
  return daysLeft > 0
    ? t("daysLeft", { count: daysLeft })
    : t("endsAt", { time: format.time(endAtMs) });
}

export function useFeeText({ feeCents, currency }: ChampionshipSummary): string {
  const t = useTexts(championshipTexts);
  const format = useFormat();
  return feeCents === null ? t("free") : format.money(feeCents, currency);
}
