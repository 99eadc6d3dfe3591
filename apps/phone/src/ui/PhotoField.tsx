import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import type { PhotoSource } from "../device/media";
import { useTexts } from "../i18n/wording";
import { IconButton } from "./Button";
import { Icon } from "./Icon";
import { Column, Row } from "./layout";
import { Photo } from "./Photo";
import { photoTexts } from "./photoTexts";
import { useRaisedColour } from "./surface";
import { Text } from "./Text";
import { CARD_RADIUS } from "./theme";
import { Touchable } from "./Touchable";
import { usePhotoPicker } from "./usePhotoPicker";

const SOURCES = {
  camera: { icon: Camera, text: "take" },
  library: { icon: Images, text: "choose" },
} as const;

type PhotoFieldProps = {
  label?: string;
  /** The photo's id. */
  value: string | null;
  onChange(id: string | null): void;
  sources?: PhotoSource[];
  aspectRatio?: number;
};

export function PhotoField({
  label,
  value,
  onChange,
  sources = ["camera", "library"],
  aspectRatio = 16 / 10,
}: PhotoFieldProps) {
  const t = useTexts(photoTexts);
  const backgroundColor = useRaisedColour();
  const { pick, isPicking } = usePhotoPicker(onChange);
  return (
    <Column gap={4}>
      {label ? (
        <Text variant="label" colour="muted">
          {label}
        </Text>
      ) : null}
      {value ? (
        <View>
          <Photo id={value} label={label} style={{ aspectRatio, borderRadius: CARD_RADIUS }} />
          <View style={styles.corner}>
            <IconButton icon={X} label={t("remove")} onPress={() => onChange(null)} />
          </View>
        </View>
      ) : (
        <Row align="stretch">
          {sources.map((source) => (
            <Touchable
              key={source}
              disabled={isPicking}
              onPress={() => pick(source)}
              style={[styles.source, { backgroundColor }]}
            >
              <Icon icon={SOURCES[source].icon} colour="accent" size={24} />
              <Text variant="label" isCentred>
                {t(SOURCES[source].text)}
              </Text>
            </Touchable>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  corner: { position: "absolute", top: 8, right: 8 },
  source: { flex: 1, alignItems: "center", gap: 4, padding: 16, borderRadius: CARD_RADIUS },
});
