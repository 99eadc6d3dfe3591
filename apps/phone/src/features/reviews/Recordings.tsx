import type { Recording, ReviewCase } from "@stomp/contract/championships/reviews";
import { decodeSketch } from "@stomp/rules/activities/sketch";
import { boundsOf } from "@stomp/rules/geo";
import { useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { useApi } from "../../data/hooks";
import { useFormat, useTexts } from "../../i18n/wording";
import { Card } from "../../ui/Card";
import { LineChart } from "../../ui/charts/LineChart";
import { Stat, StatRow } from "../../ui/figures";
import { Column } from "../../ui/layout";
import { MapView } from "../../ui/map/MapView";
import { trackLines } from "../../ui/map/trackLines";
import { Select } from "../../ui/Select";
import { Loaded } from "../../ui/states";
import { Text } from "../../ui/Text";
import { useTheme } from "../../ui/theme";
import { SPORT_ICONS } from "../activities/sports";
import { reasonTexts } from "./reasons";
import { reviewTexts } from "./texts";

const MARGIN_M = 250;
const MAP_HEIGHT = 240;
const MIN_SPEED_SPAN_MPS = 2;

/** The activities under review, one at a time, starting with the most suspect. */
export function Recordings({ review: { id, activities } }: { review: ReviewCase }) {
  const t = useTexts(reviewTexts);
  const reasonText = useTexts(reasonTexts);
  const format = useFormat();
  const [activityId, setActivityId] = useState(activities[0]?.id);
  if (!activityId) return null;

  const options = activities.map((activity) => ({
    value: activity.id,
    icon: SPORT_ICONS[activity.sport],
    label: format.dateTime(activity.startAtMs),
    detail: [
      format.distance(activity.distanceM),
      ...activity.reasons.map((reason) => reasonText(reason)),
    ].join(" · "),
  }));
  return (
    <Card isFlush>
      <Select
        label={t("activities", { count: activities.length })}
        options={options}
        value={activityId}
        onChange={setActivityId}
      />
      <OriginalRecording id={id} activityId={activityId} />
    </Card>
  );
}

function OriginalRecording(input: { id: string; activityId: string }) {
  const query = useQuery(useApi().championships.reviews.getRecording.queryOptions({ input }));
  return (
    <Loaded query={query}>
      {(recording) => (
        <>
          <TrackMap recording={recording} />
          <Readings recording={recording} />
        </>
      )}
    </Loaded>
  );
}

function TrackMap({ recording: { sketch, excluded } }: { recording: Recording }) {
  const { colours } = useTheme();
  const lines = useMemo(() => decodeSketch(sketch), [sketch]);
  // A wild point would shrink the track to a dot, so the track alone frames the map.
  const focus = useMemo(
    () => boundsOf(lines.flat(), MARGIN_M) ?? boundsOf(excluded, MARGIN_M),
    [lines, excluded],
  );
  if (!focus) return null;
  const pins = excluded.map((position, index) => ({
    key: String(index),
    position,
    colour: colours.danger,
  }));
  return (
    <View aria-hidden style={{ height: MAP_HEIGHT, pointerEvents: "none" }}>
      <MapView focus={focus} lines={trackLines("track", lines, colours.text)} pins={pins} />
    </View>
  );
}

function Readings({
  recording: { distanceM, excludedCount, pointCount, avgCadence, speeds },
}: {
  recording: Recording;
}) {
  const t = useTexts(reviewTexts);
  const format = useFormat();
  // A vehicle stands out in a speed far more than in a pace, whatever the sport.
  const speedText = (speedMps: number) => format.tempo(speedMps, "cycle");
  return (
    <Column style={{ padding: 16 }}>
      <StatRow>
        <Stat value={format.distanceFigure(distanceM)} label={format.distanceUnit} />
        <Stat
          value={format.percent(excludedCount / Math.max(1, pointCount))}
          label={t("excluded")}
        />
        <Stat value={avgCadence === null ? "–" : format.number(avgCadence)} label={t("cadence")} />
      </StatRow>
      {speeds.length > 1 && (
        <>
          <Text variant="caption">{`${t("speed")} · ${format.tempoUnit("cycle")}`}</Text>
          <LineChart
            label={t("speed")}
            series={[
              {
                look: "area",
                points: speeds.map(({ movingS, speedMps }) => ({ x: movingS, y: speedMps })),
              },
            ]}
            minSpan={MIN_SPEED_SPAN_MPS}
            formatX={format.duration}
            formatValue={speedText}
            formatTick={(speedMps) => format.tempoFigure(speedMps, "cycle")}
          />
        </>
      )}
    </Column>
  );
}
