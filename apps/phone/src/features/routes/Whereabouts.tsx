import type { Position } from "@stomp/rules/geo";
import MapPin from "lucide-react-native/icons/map-pin";
import { type ReactNode } from "react";
import { useTexts } from "../../i18n/wording";
import { EmptyState, LoadingState } from "../../ui/states";
import { useLatestPlace } from "../activities/useActivities";
import { useFirstFix, useLiveFix } from "../recording/liveFix";
import { useLocationAccess } from "../recording/useLocation";
import { routeTexts } from "./texts";

type WhereaboutsProps = { near?: Position; children(place: Position): ReactNode };

/** Gives its content a place to search around: the one asked for, or else the athlete's. */
export function Whereabouts({ near, children }: WhereaboutsProps) {
  return near ? children(near) : <OwnWhereabouts>{children}</OwnWhereabouts>;
}

function OwnWhereabouts({ children }: WhereaboutsProps) {
  const t = useTexts(routeTexts);
  const { isGranted, request } = useLocationAccess();
  const latestPlace = useLatestPlace();
  const firstFix = useFirstFix(useLiveFix());

  const place = firstFix ?? latestPlace;
  if (place) return children(place);
  if (isGranted) return <LoadingState />;
  return (
    <EmptyState
      icon={MapPin}
      title={t("noPlace")}
      body={t("noPlaceBody")}
      action={{ label: t("locate"), onPress: request }}
    />
  );
}
