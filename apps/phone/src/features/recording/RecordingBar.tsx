import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet } from "react-native";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { SCREEN_PADDING, useTheme } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";
import { SPORT_ICONS } from "../activities/sports";
import { isUnderWay } from "./progress";
import { recordingTexts } from "./texts";
import { useProgress } from "./useRecording";

/** Leads back to the open recording from the other tabs. */
export function RecordingBar() {
  const t = useTexts(recordingTexts);
  const format = useFormat();
  const navigation = useAppNavigation();
  const { colours } = useTheme();
  const progress = useProgress();
  if (!progress) return null;

  const { sport, status, distanceM, movingS } = progress;
  const state = t(status === "moving" ? "recording" : "paused");
  const title = isUnderWay(progress) ? state : t("notSaved");
  const figures = [format.distance(distanceM), format.duration(movingS)];
  return (
    <Touchable
      label={`${t("backToRecording")}: ${title}, ${figures.join(", ")}`}
      onPress={() => navigation.navigate(isUnderWay(progress) ? "Recording" : "Summary")}
      style={[styles.bar, { backgroundColor: colours.card, borderColor: colours.accent }]}
    >
      <Icon icon={SPORT_ICONS[sport]} colour={status === "moving" ? "accent" : "orange"} />
      <Text variant="strong" isConfined numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {/* Stacked, to stay clear of the Record button, which rises into the middle of the bar. */}
      <Text variant="label" isConfined style={styles.figures}>
        {figures.join("\n")}
      </Text>
      <Icon icon={ChevronRight} colour="muted" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: SCREEN_PADDING,
    paddingRight: 8,
    borderTopWidth: 2,
  },
  figures: { textAlign: "right" },
  title: { flex: 1 },
});
