import { useState } from "react";
import { RefreshControl } from "react-native";
import { useTheme } from "./theme";

/** The spinner shows only after a pull, never for a refresh in the background. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const { colours } = useTheme();
  const [isPulled, setIsPulled] = useState(false);
  if (!onRefresh) return undefined;

  const refresh = () => {
    setIsPulled(true);
    void onRefresh().finally(() => setIsPulled(false));
  };
  return <RefreshControl refreshing={isPulled} onRefresh={refresh} tintColor={colours.muted} />;
}
