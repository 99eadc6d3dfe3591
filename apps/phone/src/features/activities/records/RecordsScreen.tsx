import type { PersonalRecord } from "@stomp/rules/activities/personalRecords";
import { SPORTS } from "@stomp/rules/activities/sport";
import Medal from "lucide-react-native/icons/medal";
import { useFormat, useTexts } from "../../../i18n/wording";
import { useAppNavigation } from "../../../navigation/navigation";
import { Card, Section } from "../../../ui/Card";
import { Icon } from "../../../ui/Icon";
import { Row } from "../../../ui/layout";
import { Screen } from "../../../ui/Screen";
import { EmptyState, Loaded } from "../../../ui/states";
import { FittedText, Text } from "../../../ui/Text";
import { useNoActivitiesState } from "../RecentActivities";
import { sportTexts } from "../sports";
import { usePersonalRecords } from "./personalRecords";
import { recordTexts, useDistanceName } from "./texts";

export function RecordsScreen() {
  const t = useTexts(recordTexts);
  const { action } = useNoActivitiesState();
  return (
    <Screen title={t("title")}>
      <Loaded query={usePersonalRecords()}>
        {(records) =>
          records.length > 0 ? (
            <RecordsBySport records={records} />
          ) : (
            <EmptyState icon={Medal} title={t("empty")} body={t("emptyBody")} action={action} />
          )
        }
      </Loaded>
    </Screen>
  );
}

function RecordsBySport({ records }: { records: PersonalRecord[] }) {
  const sportName = useTexts(sportTexts);
  return SPORTS.map((sport) => {
    const ofSport = records.filter((record) => record.sport === sport);
    if (ofSport.length === 0) return null;
    return (
      <Section key={sport} title={sportName(sport)}>
        <Row align="stretch" wraps>
          {ofSport.map((record) => (
            <RecordTile key={record.distanceM} {...record} />
          ))}
        </Row>
      </Section>
    );
  });
}

function RecordTile({ sport, distanceM, best }: PersonalRecord) {
  const format = useFormat();
  const navigation = useAppNavigation();
  return (
    <Card
      onPress={() => navigation.navigate("RecordHistory", { sport, distanceM })}
      style={{ flexBasis: "45%", flexGrow: 1, gap: 0 }}
    >
      <Row justify="space-between">
        <Text variant="strong">{useDistanceName()(distanceM)}</Text>
        <Icon icon={Medal} colour="gold" />
      </Row>
      <FittedText variant="numberLarge" numberOfLines={1}>
        {format.duration(best.timeS)}
      </FittedText>
      <Text variant="caption" colour="text">
        {format.tempo(distanceM / best.timeS, sport)}
      </Text>
      <Text variant="caption" isConfined>
        {format.day(best.day, "withYear")}
      </Text>
    </Card>
  );
}
