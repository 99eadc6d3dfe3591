import { memo } from "react";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Column, Row } from "../../ui/layout";
import { TrackThumbnail } from "../../ui/map/TrackThumbnail";
import { SyncBadge } from "../../ui/states";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { withProviderName } from "./providers";
import { SPORT_ICONS, useActivityTitle } from "./sports";
import { activityTexts } from "./texts";
import type { ActivityRecord } from "./useActivities";

export const ActivityRow = memo(function ActivityRow({ record }: { record: ActivityRecord }) {
  const t = useTexts(activityTexts);
  const format = useFormat();
  const navigation = useAppNavigation();
  const title = useActivityTitle()(record.body);
  const { id, sport, source, sketch, day, distanceM, movingS, xp, status } = record.body;

  return (
    <Touchable onPress={() => navigation.navigate("Activity", { id })} style={{ padding: 12 }}>
      <Row>
        <TrackThumbnail sketch={sketch} icon={SPORT_ICONS[sport]} />
        <Column gap={0} fills>
          <Row gap={8} justify="space-between">
            <Text variant="strong" numberOfLines={1}>
              {title}
            </Text>
            <Text
              variant="label"
              colour={status === "saved" ? "accent" : "orange"}
              style={{ flexShrink: 0 }}
            >
              {status === "saved" ? t("xp", { xp: xp.total }) : t(status)}
            </Text>
          </Row>
          <Row wraps style={{ rowGap: 0 }}>
            {distanceM > 0 && <Text variant="numberSmall">{format.distance(distanceM)}</Text>}
            <Text variant="numberSmall" colour={distanceM > 0 ? "muted" : "text"}>
              {format.duration(movingS)}
            </Text>
          </Row>
          <Row gap={4} justify="space-between" wraps>
            <Text variant="caption">{withProviderName(format.day(day), source)}</Text>
            <SyncBadge state={record.syncState} />
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
});
