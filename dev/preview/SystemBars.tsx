import type { CSSProperties, ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { SafeAreaInsetsContext, SafeAreaProvider } from "react-native-safe-area-context";

const NOTCHED_MIN_WIDTH = 390;
const NOTCHED_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const PLAIN_INSETS = { top: 24, bottom: 0, left: 0, right: 0 };

const BAR: CSSProperties = {
  position: "fixed",
  left: 0,
  right: 0,
  display: "flex",
  alignItems: "center",
  padding: "0 32px",
  font: "600 14px system-ui, sans-serif",
  color: "white",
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

/** A browser's frame has no status bar or home bar, so this draws them and gives the app their insets. */
export function SystemBars({ children }: { children: ReactNode }) {
  const insets = useWindowDimensions().width >= NOTCHED_MIN_WIDTH ? NOTCHED_INSETS : PLAIN_INSETS;
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      <div aria-hidden style={{ ...BAR, top: 0, height: insets.top }}>
        Preview
      </div>
      {insets.bottom > 0 && (
        <div style={{ ...BAR, bottom: 0, height: insets.bottom }}>
          <div style={HOME_BAR} />
        </div>
      )}
    </SafeAreaProvider>
  );
}
