import type { CSSProperties, ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { SafeAreaInsetsContext, SafeAreaProvider } from "react-native-safe-area-context";

const NOTCHED_MIN_WIDTH = 390;
const NOTCHED_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const PLAIN_INSETS = { top: 24, bottom: 0, left: 0, right: 0 };

const BOTTOM_EDGE: CSSProperties = {
  position: "fixed",
  left: 0,
  right: 0,
  bottom: 0,
  display: "flex",
  mixBlendMode: "difference",
  pointerEvents: "none",
};
const HOME_BAR: CSSProperties = {
  width: 134,
  height: 5,
  margin: "auto",
  borderRadius: 3,
  background: "white",
};

/** A browser's frame has no status bar or home bar, so this gives the app a phone's insets. */
export function SystemBars({ children }: { children: ReactNode }) {
  const insets = useWindowDimensions().width >= NOTCHED_MIN_WIDTH ? NOTCHED_INSETS : PLAIN_INSETS;
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      {insets.bottom > 0 && (
        <div style={{ ...BOTTOM_EDGE, height: insets.bottom }}>
          <div style={HOME_BAR} />
        </div>
      )}
    </SafeAreaProvider>
  );
}
