import { boundsAround, type Bounds } from "@stomp/rules/geo";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Plus from "lucide-react-native/icons/plus";
import { useMemo, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Button, IconButton } from "../../ui/Button";
import { useConfirm } from "../../ui/feedback";
import { Column, Row } from "../../ui/layout";
import { List } from "../../ui/List";
import { SwitchRow } from "../../ui/ListRow";
import { MapView } from "../../ui/map/MapView";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { useTheme } from "../../ui/theme";
import { useZoneChange, useZones, type ListedZone } from "./useZones";
import { zoneShapes } from "./zoneShapes";
import { zoneTexts } from "./zoneTexts";

const VIEW_RADIUS_M = 1000;

export function ZonesScreen({ navigation }: ScreenProps<"PrivateZones">) {
  const t = useTexts(zoneTexts);
  const zones = useZones();
  const [focus, setFocus] = useState<Bounds | null>(null);
  const map = zones.data?.length ? <ZonesMap zones={zones.data} focus={focus} /> : null;
  const header = (
    <Column gap={4} style={{ paddingTop: 12 }}>
      <Text variant="title">{t("title")}</Text>
      <Text variant="caption">{t("limits")}</Text>
    </Column>
  );

  return (
    <Screen
      title={t("title")}
      layout="fixed"
      hero={map}
      footer={
        <Button icon={Plus} label={t("add")} onPress={() => navigation.navigate("AddZone")} />
      }
    >
      <List
        query={zones}
        keyOf={({ id }) => id}
        header={map && header}
        renderItem={(zone, index) => (
          <ZoneRow
            zone={zone}
            number={index + 1}
            onShow={() => setFocus(boundsAround(zone, VIEW_RADIUS_M))}
          />
        )}
        empty={{ icon: MapPinOff, title: t("empty"), body: t("emptyBody") }}
      />
    </Screen>
  );
}

function ZonesMap({ zones, focus }: { zones: ListedZone[]; focus: Bounds | null }) {
  const { accent, grey } = useTheme().colours;
  const [firstFocus] = useState(() => boundsAround(zones[0]!, VIEW_RADIUS_M));
  const content = useMemo(() => {
    const active = zones.filter(({ isActive }) => isActive);
    const inactive = zones.filter(({ isActive }) => !isActive);
    return {
      shapes: [...zoneShapes(inactive, grey), ...zoneShapes(active, accent)],
      pins: zones.map((zone, index) => ({
        key: zone.id,
        position: zone,
        colour: zone.isActive ? accent : grey,
        label: String(index + 1),
      })),
    };
  }, [zones, accent, grey]);

  return (
    <View aria-hidden style={{ height: useWindowDimensions().height * 0.42 }}>
      <MapView isInteractive focus={focus ?? firstFocus} {...content} />
    </View>
  );
}

function ZoneRow({ zone, number, onShow }: { zone: ListedZone; number: number; onShow(): void }) {
  const t = useTexts(zoneTexts);
  const confirm = useConfirm();
  const change = useZoneChange((api, isActive: boolean) =>
    api.account.switchZone({ id: zone.id, isActive }),
  );

  async function switchTo(isActive: boolean): Promise<void> {
    const question = {
      title: t("switchOffQuestion"),
      message: t("switchOffWarning"),
      confirmLabel: t("switchOff"),
      isDestructive: true,
    };
    if (isActive || (await confirm(question))) change.mutate(isActive);
  }

  return (
    <Row gap={0} style={{ paddingLeft: 12 }}>
      <IconButton icon={LocateFixed} label={t("show", { number })} onPress={onShow} />
      <Column fills>
        <SwitchRow
          title={t("zone", { number })}
          detail={zone.activityCount > 0 ? t("used", { count: zone.activityCount }) : t("unused")}
          isOn={change.isPending ? change.variables : zone.isActive}
          isDisabled={change.isPending}
          onChange={(isActive) => void switchTo(isActive)}
        />
      </Column>
    </Row>
  );
}
