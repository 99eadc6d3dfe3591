import type { ReactNode } from "react";
import { ScrollView, type ViewStyle } from "react-native";
import { Card } from "../Card";
import { useScreenInsets } from "../Screen";
import { CARD_RADIUS } from "../theme";

/** Also clears the Record button, which rises above the tab bar. */
const MIN_BOTTOM_PADDING = 28;

const PANEL: ViewStyle = {
  maxHeight: "55%",
  // It overlaps the map by only half its corners, to leave the map's legal notice in sight.
  marginTop: -CARD_RADIUS / 2,
  borderBottomLeftRadius: 0,
  borderBottomRightRadius: 0,
};

/** The sheet below a map that fills the rest of the screen. Its footer does not scroll. */
export function MapPanel({ children, footer }: { children: ReactNode; footer?: ReactNode }) {
  const paddingBottom = Math.max(MIN_BOTTOM_PADDING, useScreenInsets().bottom);
  return (
    <Card style={{ ...PANEL, paddingBottom }}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ gap: 12 }}>
        {children}
      </ScrollView>
      {footer}
    </Card>
  );
}
