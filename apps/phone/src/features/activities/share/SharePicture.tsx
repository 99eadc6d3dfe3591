import type { SharedActivity } from "@stomp/contract/activities/schemas";
import type { Ref } from "react";
import { View } from "react-native";
import { useFormat, useTexts } from "../../../i18n/wording";
import { Stat, StatRow } from "../../../ui/figures";
import { Column, Row } from "../../../ui/layout";
import { TrackThumbnail } from "../../../ui/map/TrackThumbnail";
import { Text } from "../../../ui/Text";
import { useTheme } from "../../../ui/theme";
import { useSize } from "../../../ui/useSize";
import { SPORT_ICONS, useActivityTitle, useTempoLabel } from "../sports";
import { activityTexts } from "../texts";

/** Drawn on the blank grid, so that no street gives the place away. */
export function SharePicture({ activity, ref }: { activity: SharedActivity; ref: Ref<View> }) {
  const t = useTexts(activityTexts);
  const format = useFormat();
  const [size, measure] = useSize();
  const { sport, day, sketch, distanceM, movingS } = activity;
  const tempoLabel = useTempoLabel(sport);

  return (
    // Android can only capture a view that it has not merged into its parent.
    <View
      ref={ref}
      collapsable={false}
      style={{ padding: 16, gap: 12, backgroundColor: useTheme().colours.card }}
    >
      <Row>
        <Column gap={0} fills>
          <Text variant="heading">{useActivityTitle()(activity)}</Text>
          <Text variant="caption">{format.day(day, "withYear")}</Text>
        </Column>
        <Text variant="number" colour="accent">
          STOMP
        </Text>
      </Row>
      <View onLayout={measure} style={{ aspectRatio: 1 }}>
        {size && <TrackThumbnail sketch={sketch} icon={SPORT_ICONS[sport]} size={size.width} />}
      </View>
      <StatRow>
        {distanceM > 0 && <Stat value={format.distance(distanceM)} label={t("distance")} />}
        {movingS > 0 && <Stat value={format.duration(movingS)} label={t("moving")} />}
        {distanceM > 0 && (
          <Stat value={format.tempoFigure(distanceM / movingS, sport)} label={tempoLabel} />
        )}
      </StatRow>
    </View>
  );
}
