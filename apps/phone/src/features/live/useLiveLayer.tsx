import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Section } from "../../ui/Card";
import { Row } from "../../ui/layout";
import type { MapLayer, MapTabView } from "../../ui/map/mapLayer";
import { Pill } from "../../ui/Pill";
import { AUDIENCE_ICONS } from "./audienceIcons";
import { liveTexts } from "./texts";
import { useLiveView } from "./useLiveView";
import { useGatherings } from "./useOwnShare";

const NAME = "live";

export function useLiveLayer({ layerName, show }: MapTabView): MapLayer {
  const t = useTexts(liveTexts);
  const { count, panel, ...content } = useLiveView(null, { isOn: layerName === NAME, show });
  return {
    ...content,
    name: NAME,
    label: count > 0 ? `${t("live")} · ${count}` : t("live"),
    panel: (
      <>
        {panel}
        <GatheringMaps />
      </>
    ),
  };
}

function GatheringMaps() {
  const t = useTexts(liveTexts);
  const navigation = useAppNavigation();
  const gatherings = useGatherings().data;
  if (!gatherings?.length) return null;
  return (
    <Section title={t("otherMaps")}>
      <Row gap={8} wraps>
        {gatherings.map(({ kind, id, name }) => (
          <Pill
            key={id}
            icon={AUDIENCE_ICONS[kind]}
            label={name}
            onPress={() => navigation.navigate("LiveMap", { kind, id })}
          />
        ))}
      </Row>
    </Section>
  );
}
