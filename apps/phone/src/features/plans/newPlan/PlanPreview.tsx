import type { PlanAnswers } from "@stomp/contract/plans/schemas";
import { earliestRaceDay } from "@stomp/rules/plans/makePlan";
import { predictedTimeS, vdotOf } from "@stomp/rules/plans/paces";
import type { Programme } from "@stomp/rules/plans/plan";
import { useFormat, useTexts } from "../../../i18n/wording";
import { Banner } from "../../../ui/Banner";
import { Card } from "../../../ui/Card";
import { Stat, StatRow } from "../../../ui/figures";
import { useField } from "../../../ui/FormSheet";
import { planTexts } from "../texts";
import { WeeksChart } from "../WeeksChart";
import type { PlanControl } from "./PresentRunningFields";
import { newPlanTexts } from "./texts";

export function PlanPreview({
  request,
  programme,
}: {
  request: PlanAnswers;
  programme: Programme;
}) {
  const t = useTexts(newPlanTexts);
  const planText = useTexts(planTexts);
  const format = useFormat();
  const { goalM, fiveKilometreS: timeS } = request;
  const training = programme.sessions.filter(({ kind }) => kind !== "race");
  return (
    <Card style={{ gap: 4 }}>
      <StatRow>
        <Stat value={format.number(programme.weeks.at(-1)!.number)} label={t("weeks")} />
        <Stat
          value={format.roundDistance(Math.max(...training.map(({ distanceM }) => distanceM)))}
          label={t("peakRun")}
        />
        {timeS !== null && (
          <Stat
            value={format.duration(predictedTimeS(vdotOf({ distanceM: 5000, timeS }), goalM))}
            label={planText("predicted")}
          />
        )}
      </StatRow>
      <WeeksChart {...programme} />
    </Card>
  );
}

export function TooSoonBanner({
  request,
  control,
}: {
  request: PlanAnswers;
  control: PlanControl;
}) {
  const t = useTexts(newPlanTexts);
  const format = useFormat();
  const raceDay = useField(control, "raceDay");
  const earliest = earliestRaceDay(request);
  return (
    <Banner
      tone="warning"
      title={t("tooSoon")}
      body={t("earliest", { day: format.day(earliest, "withYear") })}
      action={{ label: t("useEarliest"), onPress: () => raceDay.onChange(earliest) }}
    />
  );
}
