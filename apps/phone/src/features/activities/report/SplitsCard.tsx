import type { Sport } from "@stomp/rules/activities/sport";
import { splitsOf, type PathPoint } from "@stomp/rules/recording/path";
import { useFormat, useTexts } from "../../../i18n/wording";
import { Card } from "../../../ui/Card";
import { ProgressBar } from "../../../ui/figures";
import { Column, Row } from "../../../ui/layout";
import { Text } from "../../../ui/Text";
import { activityTexts } from "../texts";

/** Beyond this many kilometres or miles, each split covers five or more of them. */
const MAX_SPLITS = 50;

export function SplitsCard({ path, sport }: { path: readonly PathPoint[]; sport: Sport }) {
  const t = useTexts(activityTexts);
  const format = useFormat();
  const totalM = path.at(-1)?.distanceM ?? 0;
  const unitCount = totalM / format.distanceUnitM;
  const unitsPerSplit = unitCount > MAX_SPLITS ? 5 * Math.ceil(unitCount / MAX_SPLITS / 5) : 1;
  const speedsMps = splitsOf(path, unitsPerSplit * format.distanceUnitM).map(
    ({ distanceM, movingS }) => distanceM / movingS,
  );
  // Two points are a typed total, whose splits would be invented.
  if (speedsMps.length === 0 || path.length <= 2) return null;

  return (
    <Card style={{ gap: 8 }}>
      <Text variant="heading">{t("splits")}</Text>
      {speedsMps.map((speedMps, index) => {
        const mark = (index + 1) * unitsPerSplit;
        return (
          <Row key={index} gap={8}>
            <Text variant="caption" style={{ minWidth: 30 }}>
              {mark > unitCount ? format.distanceFigure(totalM, 1) : mark}
            </Text>
            <Column fills>
              <ProgressBar
                fraction={speedMps / Math.max(...speedsMps)}
                label={format.tempo(speedMps, sport)}
              />
            </Column>
            <Text variant="label" style={{ minWidth: 40, textAlign: "right" }}>
              {format.tempoFigure(speedMps, sport)}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}
