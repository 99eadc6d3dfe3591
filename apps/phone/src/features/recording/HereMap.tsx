import { useStore } from "zustand";
import type { MapProps } from "../../device/streetMap";
import { MapView } from "../../ui/map/MapView";
import { useTheme } from "../../ui/theme";
import type { LiveFix } from "./liveFix";

/** A map with a dot that follows the athlete. */
export function HereMap({ liveFix, pins = [], ...map }: MapProps & { liveFix: LiveFix }) {
  const { colours } = useTheme();
  const position = useStore(liveFix);
  const dot = position ? [{ key: "here", position, colour: colours.blue }] : [];
  return <MapView {...map} pins={[...pins, ...dot]} />;
}
