import { lastDays } from "@stomp/rules/calendar";
import { addDays } from "@stomp/rules/time";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Timer from "lucide-react-native/icons/timer";
import { useRecords, useSession } from "../../data/hooks";
import { useFormat, useTexts } from "../../i18n/wording";
import { Card, Section } from "../../ui/Card";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { useToday } from "../../ui/useNow";
import { ConquestButton } from "../territory/ConquestButton";
import { RunningMissions, useMissionStatus } from "./MissionsSection";
import { missionTexts, missionTitle } from "./missionTexts";

const EARLIER_DAYS = 7;

export function MissionsScreen() {
  const t = useTexts(missionTexts);
  return (
    <Screen title={t("title")} footer={<ConquestButton />} onRefresh={useSession().sync.run}>
      <RunningMissions />
      <Text variant="caption">{t("sizing")}</Text>
      <EarlierMissions />
    </Screen>
  );
}

function EarlierMissions() {
  const t = useTexts(missionTexts);
  const format = useFormat();
  const statusOf = useMissionStatus();
  const earlier = useRecords("mission", {
    days: lastDays(EARLIER_DAYS, addDays(useToday(), -1)),
  }).data;
  if (!earlier?.length) return null;
  return (
    <Section title={t("earlier")}>
      <Card isFlush>
        {earlier.map(({ id, body }) => (
          <ListRow
            key={id}
            icon={body.doneOn ? CircleCheck : Timer}
            iconColour={body.doneOn ? "accent" : "muted"}
            title={missionTitle(t, format, body)}
            detail={`${format.day(body.lastDay)} · ${statusOf(body)}`}
          />
        ))}
      </Card>
    </Section>
  );
}
