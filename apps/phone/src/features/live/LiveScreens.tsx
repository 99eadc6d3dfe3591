import { type Bounds } from "@stomp/rules/geo";
import EyeOff from "lucide-react-native/icons/eye-off";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Radio from "lucide-react-native/icons/radio";
import { useMemo, useState, type ReactNode } from "react";
import type { MapProps } from "../../device/streetMap";
import { useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Column } from "../../ui/layout";
import { MapPanel } from "../../ui/map/MapPanel";
import { MapView } from "../../ui/map/MapView";
import { Pill } from "../../ui/Pill";
import { BackButton, FloatingBar, Screen } from "../../ui/Screen";
import { EmptyState, Loaded, shownData } from "../../ui/states";
import { useTheme } from "../../ui/theme";
import { drawRun, viewOfTrack } from "./liveDrawing";
import { RunFigures } from "./RunFigures";
import { liveTexts } from "./texts";
import { useLiveRun, type WatchedRun } from "./useLiveRun";
import { useLiveView } from "./useLiveView";

export function LiveMapScreen({ route }: ScreenProps<"LiveMap">) {
  const t = useTexts(liveTexts);
  const [focus, show] = useState<Bounds>();
  const { map, count, panel, ...content } = useLiveView(route.params, { isOn: true, show });
  if (!focus) {
    return (
      <Screen title={t("liveMap")}>
        <Loaded query={map}>
          {() => <EmptyState icon={Radio} title={t("nobody")} body={t("nobodyBody")} />}
        </Loaded>
      </Screen>
    );
  }
  return (
    <FullMap
      {...content}
      focus={focus}
      corner={<Pill isStrong label={`${t("live")} · ${count}`} />}
    >
      {panel}
    </FullMap>
  );
}

export function LiveRunScreen({ route }: ScreenProps<"LiveRun">) {
  const t = useTexts(liveTexts);
  const query = useLiveRun(route.params.activityId);
  const run = shownData(query);
  if (run && run.points.length > 0) return <RunOnMap run={run} />;
  return (
    <Screen title={t("live")}>
      <Loaded query={query}>
        {() => <EmptyState icon={EyeOff} title={t("outOfSight")} body={t("outOfSightBody")} />}
      </Loaded>
    </Screen>
  );
}

function RunOnMap({ run }: { run: WatchedRun }) {
  const t = useTexts(liveTexts);
  const { colours } = useTheme();
  const wholeTrack = useMemo(() => viewOfTrack(run.points), [run.points]);
  const [heldFocus, setHeldFocus] = useState<Bounds>();
  const followSwitch = (
    <Pill
      icon={LocateFixed}
      label={t("keepInView")}
      isSelected={!heldFocus}
      onPress={() => setHeldFocus(heldFocus ? undefined : wholeTrack)}
    />
  );
  return (
    <FullMap {...drawRun(run, colours)} focus={heldFocus ?? wholeTrack} corner={followSwitch}>
      <RunFigures run={run} />
    </FullMap>
  );
}

function FullMap({
  corner,
  children,
  ...map
}: MapProps & { corner: ReactNode; children: ReactNode }) {
  return (
    <Screen layout="bare">
      <Column fills>
        <MapView isInteractive {...map} />
      </Column>
      <FloatingBar>
        <BackButton isRaised />
        {corner}
      </FloatingBar>
      <MapPanel>{children}</MapPanel>
    </Screen>
  );
}
