import type { SharedActivity } from "@stomp/contract/activities/schemas";
import { decodeSketch } from "@stomp/rules/activities/sketch";
import { boundsOf } from "@stomp/rules/geo";
import { memo } from "react";
import { View } from "react-native";
import { useFormat, useTexts } from "../../i18n/wording";
import { Stat, StatRow } from "../../ui/figures";
import { Icon } from "../../ui/Icon";
import { Column, Row } from "../../ui/layout";
import { cameraShowing, zoomed } from "../../ui/map/camera";
import { GridDrawing } from "../../ui/map/GridDrawing";
import { trackLines } from "../../ui/map/trackLines";
import { Text } from "../../ui/Text";
import { useTheme } from "../../ui/theme";
import { useSize } from "../../ui/useSize";
import { SPORT_ICONS, useActivityTitle, useTempoLabel } from "../activities/sports";
import { feedTexts } from "./texts";

const FILLED_FRACTION = 0.8;

export const ActivityCard = memo(function ActivityCard({ activity }: { activity: SharedActivity }) {
  const t = useTexts(feedTexts);
  const format = useFormat();
  const { sport, day, sketch, distanceM, movingS } = activity;
  const title = useActivityTitle()(activity);
  const tempoLabel = useTempoLabel(sport);
  return (
    <Column gap={8}>
      <Row gap={8}>
        <Icon icon={SPORT_ICONS[sport]} colour="accent" size={16} />
        <Text variant="label">{title}</Text>
        <Text variant="caption">{format.day(day)}</Text>
      </Row>
      {movingS === 0 ? (
        <Text variant="caption">{t("allPrivate")}</Text>
      ) : (
        <StatRow>
          {distanceM > 0 && <Stat value={format.distance(distanceM)} label={t("distance")} />}
          <Stat value={format.duration(movingS)} label={t("time")} />
          {distanceM > 0 && (
            <Stat value={format.tempoFigure(distanceM / movingS, sport)} label={tempoLabel} />
          )}
        </StatRow>
      )}
      {sketch.length > 0 && <TrackPicture sketch={sketch} />}
    </Column>
  );
});

function TrackPicture({ sketch }: { sketch: string[] }) {
  const { colours } = useTheme();
  const [size, onLayout] = useSize();
  const lines = decodeSketch(sketch);
  const bounds = boundsOf(lines.flat());
  return (
    <View
      aria-hidden
      onLayout={onLayout}
      style={{ height: 176, borderRadius: 12, overflow: "hidden", backgroundColor: colours.map }}
    >
      {size && bounds && (
        <GridDrawing
          camera={zoomed(cameraShowing(bounds, size), FILLED_FRACTION)}
          lines={trackLines("track", lines, colours.accent)}
        />
      )}
    </View>
  );
}
