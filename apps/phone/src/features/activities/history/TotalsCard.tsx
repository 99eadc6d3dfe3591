import type { Activity } from "@stomp/contract/activities/schemas";
import type { Sport } from "@stomp/rules/activities/sport";
import { firstOfMonth, isInRange, monthOf, weekOf, type DayRange } from "@stomp/rules/calendar";
import { sumOf } from "@stomp/rules/lists";
import { addDays, type Day } from "@stomp/rules/time";
import { useState } from "react";
import type { Format } from "../../../i18n/format";
import { useFormat, useTexts } from "../../../i18n/wording";
import { Card } from "../../../ui/Card";
import { BarChart } from "../../../ui/charts/BarChart";
import { Stat, StatRow } from "../../../ui/figures";
import { Pager } from "../../../ui/Pager";
import { Segmented } from "../../../ui/Segmented";
import { useToday } from "../../../ui/useNow";
import { activityTexts } from "../texts";
import { useActivitiesIn } from "../useActivities";
import { historyTexts } from "./texts";

const BAR_COUNT = 6;

type Unit = "week" | "month";
type Period = DayRange & { name: string; shortName: string };

/** The totals of one week or month, over a chart of it and those before it. */
export function TotalsCard({ sport }: { sport: Sport | null }) {
  const t = useTexts(historyTexts);
  const format = useFormat();
  const today = useToday();
  const [{ unit, offset }, setShown] = useState({ unit: "week" as Unit, offset: 0 });
  const periods = Array.from({ length: BAR_COUNT }, (_, index) =>
    periodFrom(today, unit, offset + index + 1 - BAR_COUNT, format),
  );
  const shown = periods.at(-1)!;

  const stored = useActivitiesIn({ from: periods[0]!.from, to: shown.to }).data ?? [];
  const activities = stored.filter((activity) => !sport || activity.sport === sport);
  const activitiesIn = (period: Period) => activities.filter(({ day }) => isInRange(day, period));
  const hasDistance = activities.some(({ distanceM }) => distanceM > 0);
  const bars = periods.map((period) => ({
    label: period.name,
    shortLabel: period.shortName,
    value: sumOf(activitiesIn(period), ({ distanceM, movingS }) =>
      hasDistance ? distanceM / format.distanceUnitM : movingS / 60,
    ),
    colour: period === shown ? ("accent" as const) : ("grey" as const),
  }));
  const formatValue = (value: number) =>
    hasDistance ? format.roundDistance(value * format.distanceUnitM) : format.duration(value * 60);

  return (
    <Card style={{ gap: 4 }}>
      <Segmented
        options={(["week", "month"] as const).map((value) => ({ value, label: t(value) }))}
        value={unit}
        onChange={(chosen) => setShown({ unit: chosen, offset: 0 })}
      />
      <Pager
        title={shown.name}
        hasLater={offset < 0}
        onStep={(step) => setShown({ unit, offset: offset + step })}
      />
      <Totals activities={activitiesIn(shown)} />
      {activities.length > 0 && (
        <BarChart label={t(unit)} bars={bars} height={80} formatValue={formatValue} />
      )}
    </Card>
  );
}

function Totals({ activities }: { activities: Activity[] }) {
  const t = useTexts(activityTexts);
  const format = useFormat();
  const total = (field: "distanceM" | "movingS" | "ascentM") =>
    sumOf(activities, (activity) => activity[field]);
  const count = activities.length;
  return (
    <StatRow>
      <Stat
        variant="numberSmall"
        value={format.roundDistance(total("distanceM"))}
        label={t("distance")}
      />
      <Stat variant="numberSmall" value={format.duration(total("movingS"))} label={t("moving")} />
      <Stat
        variant="numberSmall"
        value={format.shortDistance(total("ascentM"))}
        label={t("climb")}
      />
      <Stat
        variant="numberSmall"
        value={format.number(count)}
        label={useTexts(historyTexts)("activities", { count })}
      />
    </StatRow>
  );
}

function periodFrom(today: Day, unit: Unit, count: number, format: Format): Period {
  if (unit === "month") {
    const first = firstOfMonth(today, count);
    return {
      ...monthOf(first),
      name: format.day(first, "month"),
      shortName: format.day(first, "monthShort"),
    };
  }
  const week = weekOf(addDays(today, 7 * count));
  const shortName = format.day(week.from, "short");
  return { ...week, name: `${shortName} – ${format.day(week.to, "short")}`, shortName };
}
