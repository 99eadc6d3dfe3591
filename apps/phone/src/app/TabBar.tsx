import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import House from "lucide-react-native/icons/house";
import MapIcon from "lucide-react-native/icons/map";
import Play from "lucide-react-native/icons/play";
import Trophy from "lucide-react-native/icons/trophy";
import Users from "lucide-react-native/icons/users";
import { StyleSheet, View } from "react-native";
import { useTexts } from "../i18n/wording";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/layout";
import { Text } from "../ui/Text";
import { useTheme } from "../ui/theme";
import { Touchable } from "../ui/Touchable";
import { appTexts } from "./texts";

const TABS = [
  { name: "Home", icon: House },
  { name: "Map", icon: MapIcon },
  { name: "Record", icon: Play },
  { name: "Compete", icon: Trophy },
  { name: "Social", icon: Users },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const t = useTexts(appTexts);
  const { colours } = useTheme();
  return (
    <Row
      gap={0}
      align="flex-end"
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colours.card,
          borderColor: colours.line,
          paddingBottom: Math.max(insets.bottom, 8),
        },
      ]}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const colour = isSelected ? "accent" : "muted";
        return (
          <Touchable
            key={name}
            role="tab"
            label={t(name)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            {name === "Record" ? (
              <View style={[styles.record, { backgroundColor: colours.accent }]}>
                <Icon icon={icon} colour="onAccent" size={24} />
              </View>
            ) : (
              <Icon icon={icon} colour={colour} size={24} />
            )}
            <Text variant="tiny" colour={colour} numberOfLines={1} isConfined>
              {t(name)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingTop: 8 },
  tab: { flex: 1, alignItems: "center", justifyContent: "flex-end", gap: 4 },
  record: {
    width: 56,
    height: 56,
    marginTop: -30,
    borderRadius: 28,
    alignItems: "center",
    justifyContent: "center",
  },
});
