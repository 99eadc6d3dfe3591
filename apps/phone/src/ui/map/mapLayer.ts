import type { Bounds, Position } from "@stomp/rules/geo";
import type { ReactNode } from "react";
import type { MapContent } from "../../device/streetMap";

/** What the Map tab tells each layer's hook. */
export type MapTabView = {
  /** The name of the layer that is on. The others need not load anything. */
  layerName: string;
  bounds: Bounds;
  show(bounds: Bounds): void;
};

/** What a layer's hook gives the Map tab. */
export type MapLayer = MapContent & {
  name: string;
  label: string;
  /** Shown in the sheet below the map. */
  panel: ReactNode;
  onPress?(position: Position): void;
};
