import type { RecordedSport } from "@stomp/contract/recording/preferences";
import { StyleSheet } from "react-native";
import { useTexts } from "../../i18n/wording";
import { Icon } from "../../ui/Icon";
import { Row } from "../../ui/layout";
import { Text } from "../../ui/Text";
import { useTheme } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";
import { SPORT_ICONS, sportTexts } from "../activities/sports";

type SportPickerProps = {
  sports: readonly RecordedSport[];
  value: RecordedSport;
  onChange(sport: RecordedSport): void;
};

export function SportPicker({ sports, value, onChange }: SportPickerProps) {
  const sportName = useTexts(sportTexts);
  const { colours } = useTheme();
  return (
    <Row gap={4} wraps>
      {sports.map((sport) => {
        const isSelected = sport === value;
        const content = isSelected ? "accent" : "muted";
        const borderColor = isSelected ? colours.accent : colours.card;
        return (
          <Touchable
            key={sport}
            label={sportName(sport)}
            aria-selected={isSelected}
            onPress={() => onChange(sport)}
            style={[styles.tile, { backgroundColor: colours.card, borderColor }]}
          >
            <Icon icon={SPORT_ICONS[sport]} colour={content} size={22} />
            <Text variant="tiny" isConfined colour={content}>
              {sportName(sport)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: 52,
    alignItems: "center",
    gap: 4,
    paddingVertical: 8,
    paddingHorizontal: 4,
    borderRadius: 14,
    borderWidth: 2,
  },
});
