import { useCallback, useState } from "react";
import { useIsOnline } from "../../data/hooks";
import { useDevice } from "../../device/context";
import type { MapProps } from "../../device/streetMap";
import { useTheme } from "../theme";
import { GridMap } from "./GridMap";

/** The street map, or the blank grid where its tiles cannot be had. It fills its parent. */
export function MapView(props: MapProps) {
  const { StreetMap } = useDevice();
  const { isDark } = useTheme();
  const isOnline = useIsOnline();
  const [hasTiles, setHasTiles] = useState(true);
  const onTilesFailed = useCallback(() => setHasTiles(false), []);

  if (!StreetMap || !isOnline || !hasTiles) return <GridMap {...props} />;
  return <StreetMap {...props} isDark={isDark} onTilesFailed={onTilesFailed} />;
}
