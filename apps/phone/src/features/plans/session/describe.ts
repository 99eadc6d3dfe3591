import { sumOf } from "@stomp/rules/lists";
import type { CalendarSession, MarkStatus } from "@stomp/rules/plans/marks";
import type { PaceRange } from "@stomp/rules/plans/paces";
import type { PlannedSession, PlanWeek, SessionKind } from "@stomp/rules/plans/plan";
import { stepsOf, type Step } from "@stomp/rules/plans/steps";
import Bandage from "lucide-react-native/icons/bandage";
import Check from "lucide-react-native/icons/check";
import Footprints from "lucide-react-native/icons/footprints";
import Gauge from "lucide-react-native/icons/gauge";
import Leaf from "lucide-react-native/icons/leaf";
import Route from "lucide-react-native/icons/route";
import Trophy from "lucide-react-native/icons/trophy";
import X from "lucide-react-native/icons/x";
import Zap from "lucide-react-native/icons/zap";
import type { Format } from "../../../i18n/format";
import type { Wording } from "../../../i18n/wording";
import type { IconSource } from "../../../ui/Icon";
import type { ColourName } from "../../../ui/theme";
import { planTexts } from "../texts";
import { sessionTexts } from "./texts";

/** Runners count repeats in metres, also where they count runs in miles. */
export const MAX_TRACK_LENGTH_M = 1000;

export const SESSION_LOOKS: Record<
  SessionKind | MarkStatus,
  { icon: IconSource; colour: ColourName }
> = {
  walkRun: { icon: Footprints, colour: "teal" },
  easy: { icon: Leaf, colour: "teal" },
  long: { icon: Route, colour: "blue" },
  tempo: { icon: Gauge, colour: "orange" },
  intervals: { icon: Zap, colour: "pink" },
  race: { icon: Trophy, colour: "gold" },
  done: { icon: Check, colour: "accent" },
  missed: { icon: X, colour: "muted" },
  pain: { icon: Bandage, colour: "danger" },
};

export function sessionTitleOf(session: PlannedSession, wording: Wording): string {
  return `${sessionTexts[wording.language](session.kind)} · ${sessionSizeOf(session, wording)}`;
}

/** A walk-run goes by the clock, and everything else by distance. */
export function sessionSizeOf(session: PlannedSession, { language, format }: Wording): string {
  if (session.kind !== "walkRun") return format.roundDistance(session.distanceM);
  const minutes = Math.round(sumOf(stepsOf(session, null), ({ length }) => length) / 60);
  return sessionTexts[language]("minutes", { minutes });
}

/** What marks have done to a session, if anything. */
export function sessionChangeOf(
  session: CalendarSession,
  { language, format }: Wording,
): string | undefined {
  const t = sessionTexts[language];
  const { status, movedTo, movedFrom, distanceM, plannedM } = session;
  if (status === "missed")
    return movedTo ? t("movedTo", { day: format.day(movedTo) }) : t("dropped");
  if (status === "pain") return t("markedPain");
  if (distanceM < plannedM) return t("reduced");
  return movedFrom && t("movedFrom", { day: format.day(movedFrom) });
}

export function weekNameOf({ number }: PlanWeek, { language }: Wording): string {
  return planTexts[language](number === 0 ? "leadIn" : "week", { number });
}

export function stepLengthOf({ length, measure }: Step, format: Format): string {
  if (measure === "movingS") return format.duration(length);
  return length <= MAX_TRACK_LENGTH_M ? `${Math.round(length)} m` : format.roundDistance(length);
}

export function paceRangeTextOf({ slowMps, fastMps }: PaceRange, format: Format): string {
  return `${format.tempoFigure(fastMps, "run")}–${format.tempo(slowMps, "run")}`;
}
