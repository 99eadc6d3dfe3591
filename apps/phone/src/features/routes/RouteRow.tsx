import type { Route } from "@stomp/contract/routes/schemas";
import Lock from "lucide-react-native/icons/lock";
import RouteIcon from "lucide-react-native/icons/route";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Icon } from "../../ui/Icon";
import { Column, Row } from "../../ui/layout";
import { TrackThumbnail } from "../../ui/map/TrackThumbnail";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { AverageRating } from "./Stars";
import { routeTexts } from "./texts";

type RouteRowProps = { route: Route & { awayM?: number }; padding?: number };

export function RouteRow({ route, padding = 12 }: RouteRowProps) {
  const t = useTexts(routeTexts);
  const format = useFormat();
  const navigation = useAppNavigation();
  const { id, name, sketch, distanceM, ascentM, awayM, ratingAvg, isPublic } = route;
  return (
    <Touchable onPress={() => navigation.navigate("Route", { id })} style={{ padding }}>
      <Row>
        <TrackThumbnail sketch={sketch} icon={RouteIcon} />
        <Column gap={2} fills>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" colour="text">
            {t("withClimb", {
              distance: format.roundDistance(distanceM),
              climb: format.shortDistance(ascentM),
            })}
          </Text>
          {awayM !== undefined && (
            <Text variant="caption">{t("away", { distance: format.roundDistance(awayM) })}</Text>
          )}
        </Column>
        {ratingAvg !== null && <AverageRating average={ratingAvg} />}
        {!isPublic && <Icon icon={Lock} colour="muted" size={18} />}
      </Row>
    </Touchable>
  );
}
