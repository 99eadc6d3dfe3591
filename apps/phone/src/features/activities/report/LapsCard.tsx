import { lapsOf } from "@stomp/rules/activities/laps";
import type { Sport } from "@stomp/rules/activities/sport";
import type { PathPoint } from "@stomp/rules/recording/path";
import type { TrackEvent } from "@stomp/rules/recording/track";
import { useFormat, useTexts } from "../../../i18n/wording";
import { Card } from "../../../ui/Card";
import { Row } from "../../../ui/layout";
import { Text } from "../../../ui/Text";
import { reportTexts } from "./texts";

type LapsCardProps = { path: readonly PathPoint[]; events: readonly TrackEvent[]; sport: Sport };

export function LapsCard({ path, events, sport }: LapsCardProps) {
  const t = useTexts(reportTexts);
  const format = useFormat();
  const laps = lapsOf(path, events);
  if (laps.length === 0) return null;
  return (
    <Card style={{ gap: 8 }}>
      <Text variant="heading">{t("laps")}</Text>
      {laps.map(({ distanceM, movingS }, index) => (
        <Row key={index} accessible>
          <Text variant="caption" style={{ minWidth: 26 }}>
            {index + 1}
          </Text>
          <Text isConfined style={{ flex: 1.3 }}>
            {format.distance(distanceM)}
          </Text>
          <Text isConfined style={{ flex: 1 }}>
            {format.duration(movingS)}
          </Text>
          <Text variant="strong" isConfined>
            {format.tempo(distanceM / movingS, sport)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
