import { isInRange } from "@stomp/rules/calendar";
import { sumOf } from "@stomp/rules/lists";
import type { Programme } from "@stomp/rules/plans/plan";
import type { Day } from "@stomp/rules/time";
import { useTexts, useWording } from "../../i18n/wording";
import { BarChart, MAX_NAMED_BARS } from "../../ui/charts/BarChart";
import { weekNameOf } from "./session/describe";
import { planTexts } from "./texts";

/** Given a day, only that day's week is coloured. */
export function WeeksChart({ weeks, sessions, shownDay }: Programme & { shownDay?: Day }) {
  const t = useTexts(planTexts);
  const wording = useWording();
  const { distanceUnitM, roundDistance } = wording.format;
  const bars = weeks.map((week) => ({
    label: weekNameOf(week, wording),
    shortLabel:
      weeks.length > MAX_NAMED_BARS
        ? wording.format.day(week.from, "short")
        : wording.format.number(week.number),
    value: sumOf(sessions, ({ day, kind, distanceM }) =>
      kind !== "race" && isInRange(day, week) ? distanceM / distanceUnitM : 0,
    ),
    colour: !shownDay || isInRange(shownDay, week) ? ("accent" as const) : ("grey" as const),
  }));
  return (
    <BarChart
      label={t("weeklyDistance")}
      bars={bars}
      height={110}
      formatValue={(units) => roundDistance(units * distanceUnitM)}
    />
  );
}
