import type { Activity } from "@stomp/contract/activities/schemas";
import Medal from "lucide-react-native/icons/medal";
import { useFormat, useTexts } from "../../../i18n/wording";
import { Card } from "../../../ui/Card";
import { Celebrate } from "../../../ui/Celebrate";
import { IconDisc } from "../../../ui/Icon";
import { Column, Row } from "../../../ui/layout";
import { Text } from "../../../ui/Text";
import { useRecordsHeldBy } from "./personalRecords";
import { recordTexts, useDistanceName } from "./texts";

/** Records get their moment on the Summary that follows the finish. */
export function HeldRecordsCard({ activity, isSaved }: { activity: Activity; isSaved: boolean }) {
  const t = useTexts(recordTexts);
  const format = useFormat();
  const distanceName = useDistanceName();
  const records = useRecordsHeldBy(activity);
  if (records.length === 0) return null;

  return (
    <Card style={{ gap: 8 }}>
      <Row>
        <Celebrate count={records.length} from={isSaved ? records.length : 0}>
          <IconDisc icon={Medal} colour="gold" />
        </Celebrate>
        <Text variant="heading">{t("held", { count: records.length })}</Text>
      </Row>
      {records.map(({ distanceM, best, earlier: [beaten] }) => (
        <Row key={distanceM} accessible>
          <Column fills>
            <Text>{distanceName(distanceM)}</Text>
          </Column>
          <Text variant="caption" colour={beaten ? "gold" : "muted"}>
            {beaten
              ? t("faster", { time: format.duration(beaten.timeS - best.timeS) })
              : t("first")}
          </Text>
          <Text variant="numberSmall">{format.duration(best.timeS)}</Text>
        </Row>
      ))}
    </Card>
  );
}
