import Medal from "lucide-react-native/icons/medal";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Row } from "../../ui/layout";
import { Text } from "../../ui/Text";
import { usePersonalRecords } from "../activities/records/personalRecords";
import { useDistanceName } from "../activities/records/texts";
import { healthTexts } from "./texts";

const FEATURED_DISTANCE_M = 5000;

/** The 5 km running record, or until there is one the longest shorter record. */
export function BestTimeCard() {
  const t = useTexts(healthTexts);
  const format = useFormat();
  const navigation = useAppNavigation();
  const distanceName = useDistanceName();
  const records = usePersonalRecords().data ?? [];
  const record = records
    .filter(({ sport, distanceM }) => sport === "run" && distanceM <= FEATURED_DISTANCE_M)
    .at(-1);

  function detail(): string {
    if (!record) return t("noRecords");
    const [before] = record.earlier;
    if (!before) return format.day(record.best.day, "withYear");
    return t("fasterThan", {
      gain: format.duration(before.timeS - record.best.timeS),
      day: format.day(before.day, "short"),
    });
  }

  return (
    <Card
      onPress={() => navigation.navigate("Records")}
      style={{ flex: 1, gap: 4, justifyContent: "flex-start" }}
    >
      <Text variant="caption">
        {record ? t("best", { distance: distanceName(record.distanceM) }) : t("records")}
      </Text>
      <Text variant="number">{record ? format.duration(record.best.timeS) : "–"}</Text>
      <Row gap={8}>
        <Icon icon={Medal} colour="gold" size={24} />
        <Text variant="caption">{detail()}</Text>
      </Row>
    </Card>
  );
}
