import { RECORDED_SPORTS } from "@stomp/contract/recording/preferences";
import type { Sport } from "@stomp/rules/activities/sport";
import { addDays } from "@stomp/rules/time";
import Calendar from "lucide-react-native/icons/calendar";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { useDayName } from "../../ui/DayPager";
import { IconDisc } from "../../ui/Icon";
import { Column, Row } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { Pill } from "../../ui/Pill";
import { useToday } from "../../ui/useNow";
import { useStartRecording } from "../recording/useStartRecording";
import type { AgendaItem } from "./agenda";
import { scheduleTexts } from "./texts";
import { useAgenda } from "./useAgenda";

const LOOK_AHEAD_DAYS = 30;

export function NextWorkoutCard() {
  const t = useTexts(scheduleTexts);
  const format = useFormat();
  const dayName = useDayName();
  const navigation = useAppNavigation();
  const today = useToday();
  const agenda = useAgenda({ from: today, to: addDays(today, LOOK_AHEAD_DAYS) }).data;
  if (!agenda) return null;

  const next = agenda.find(({ sport, isDone }) => sport && !isDone);
  const whenOf = ({ day, startAtMs }: AgendaItem) =>
    startAtMs === null ? dayName(day) : `${dayName(day)} ${format.time(startAtMs)}`;
  const isToday = next?.day === today;
  return (
    <Card isFlush>
      <Row gap={0} style={isToday && { paddingRight: 16 }}>
        <Column fills>
          <ListRow
            title={next?.title ?? t("planNext")}
            detail={
              next ? [whenOf(next), next.detail].filter(Boolean).join(" · ") : t("planNextBody")
            }
            leading={<IconDisc icon={Calendar} />}
            trailing={isToday ? false : undefined}
            onPress={() => navigation.navigate("Schedule", { day: next?.day ?? today })}
          />
        </Column>
        {isToday && next.sport && <StartPill sport={next.sport} start={next.start} />}
      </Row>
    </Card>
  );
}

/** What the phone cannot record is logged by hand instead. */
function StartPill({ sport, start }: { sport: Sport; start: AgendaItem["start"] }) {
  const t = useTexts(scheduleTexts);
  const navigation = useAppNavigation();
  const startRecording = useStartRecording();
  const recordedSport = RECORDED_SPORTS.find((recorded) => recorded === sport);
  if (!recordedSport) {
    return (
      <Pill
        isStrong
        label={t("log")}
        onPress={() => navigation.navigate("LogActivity", { values: { sport } })}
      />
    );
  }
  const record = () =>
    start ? start(navigation) : startRecording.mutate({ sport: recordedSport });
  return <Pill isStrong label={t("start")} onPress={record} />;
}
