import type { PersonalRecord } from "@stomp/rules/activities/personalRecords";
import { utcDay } from "@stomp/rules/time";
import Medal from "lucide-react-native/icons/medal";
import { useFormat, useTexts } from "../../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../../navigation/navigation";
import { Card } from "../../../ui/Card";
import { LineChart } from "../../../ui/charts/LineChart";
import { BigFigure } from "../../../ui/figures";
import { ListRow } from "../../../ui/ListRow";
import { Screen } from "../../../ui/Screen";
import { EmptyState, Loaded } from "../../../ui/states";
import { sportTexts } from "../sports";
import { usePersonalRecords } from "./personalRecords";
import { recordTexts, useDistanceName } from "./texts";

export function RecordHistoryScreen({ route }: ScreenProps<"RecordHistory">) {
  const t = useTexts(recordTexts);
  const { sport, distanceM } = route.params;
  return (
    <Screen title={useDistanceName()(distanceM)} overline={useTexts(sportTexts)(sport)}>
      <Loaded query={usePersonalRecords()}>
        {(records) => {
          const record = records.find(
            (each) => each.sport === sport && each.distanceM === distanceM,
          );
          return record ? (
            <RecordHistory {...record} />
          ) : (
            <EmptyState icon={Medal} title={t("empty")} body={t("emptyBody")} />
          );
        }}
      </Loaded>
    </Screen>
  );
}

function RecordHistory({ sport, distanceM, best, earlier }: PersonalRecord) {
  const t = useTexts(recordTexts);
  const format = useFormat();
  const navigation = useAppNavigation();
  const marks = [best, ...earlier];
  const points = marks.map(({ day, timeS }) => ({ x: Date.parse(day), y: timeS })).reverse();

  return (
    <>
      <Card>
        <BigFigure
          value={format.duration(best.timeS)}
          unit={format.tempo(distanceM / best.timeS, sport)}
        />
        {earlier.length > 0 && (
          <LineChart
            isInverted
            label={t("title")}
            series={[{ points, colour: "gold", look: "area" }]}
            formatX={(atMs) => format.day(utcDay(atMs), "withYear")}
            formatValue={format.duration}
          />
        )}
      </Card>
      <Card isFlush>
        {marks.map(({ activityId, day, timeS }, index) => {
          const beaten = marks[index + 1];
          return (
            <ListRow
              key={activityId}
              icon={Medal}
              iconColour={index === 0 ? "gold" : "muted"}
              title={format.duration(timeS)}
              detail={format.day(day, "withYear")}
              value={
                beaten ? t("faster", { time: format.duration(beaten.timeS - timeS) }) : t("first")
              }
              onPress={() => navigation.navigate("Activity", { id: activityId })}
            />
          );
        })}
      </Card>
    </>
  );
}
