import { physiologyOn } from "@stomp/rules/activities/body";
import {
  heartRateSamplesOf,
  heartRateZonesOf,
  measuredSecondsOf,
} from "@stomp/rules/activities/heartRate";
import type { PathPoint } from "@stomp/rules/recording/path";
import type { Day } from "@stomp/rules/time";
import { useMemo } from "react";
import { useFormat, useTexts } from "../../../i18n/wording";
import { Card } from "../../../ui/Card";
import { ProgressBar } from "../../../ui/figures";
import { Column, Row } from "../../../ui/layout";
import { Text } from "../../../ui/Text";
import { useBody } from "../body/bodyData";
import { reportTexts } from "./texts";

const ZONE_LOOKS = [
  { name: "recovery", colour: "grey" },
  { name: "easy", colour: "blue" },
  { name: "aerobic", colour: "green" },
  { name: "threshold", colour: "orange" },
  { name: "maximum", colour: "danger" },
] as const;

export function ZonesCard({ path, day }: { path: readonly PathPoint[]; day: Day }) {
  const t = useTexts(reportTexts);
  const format = useFormat();
  const body = useBody().data;
  const samples = useMemo(() => heartRateSamplesOf(path), [path]);
  const measuredS = measuredSecondsOf(samples);
  if (!body || measuredS === 0) return null;

  const { maxHeartRateBpm } = physiologyOn(day, body, body.weightKg);
  return (
    <Card>
      <Text variant="heading">{t("zones")}</Text>
      {heartRateZonesOf(samples, maxHeartRateBpm).map(({ fromBpm, durationS }, index) => {
        const { name, colour } = ZONE_LOOKS[index]!;
        return (
          <Column key={name} gap={4}>
            <Row gap={8}>
              <Text variant="label">{t(name)}</Text>
              <Column fills>
                {fromBpm > 0 && <Text variant="caption">{t("bpm", { value: `${fromBpm}+` })}</Text>}
              </Column>
              <Text variant="label">{format.duration(durationS)}</Text>
            </Row>
            <ProgressBar fraction={durationS / measuredS} label={t(name)} colour={colour} />
          </Column>
        );
      })}
      <Text variant="caption">{t("zonesBasis", { bpm: maxHeartRateBpm })}</Text>
    </Card>
  );
}
