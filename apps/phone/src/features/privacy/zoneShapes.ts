import { boundsAround } from "@stomp/rules/geo";
import { keysIn } from "@stomp/rules/territory/grid";
import { outlinesOf } from "@stomp/rules/territory/outlines";
import { isPrivateCell, type Zone } from "@stomp/rules/territory/zones";
import type { MapShape } from "../../device/streetMap";
import { withOpacity } from "../../ui/theme";

/** The cells that the zones hide, which is what counts, rather than their circles. */
export function zoneShapes(zones: readonly Zone[], colour: string): MapShape[] {
  const keys = zones.flatMap((zone) =>
    keysIn(boundsAround(zone, zone.radiusM)).filter((key) => isPrivateCell(key, [zone])),
  );
  return outlinesOf(new Set(keys)).map((outline) => ({
    ...outline,
    key: `zone-${colour}-${outline.key}`,
    stroke: colour,
    fill: withOpacity(colour, 0.2),
    isDashed: true,
  }));
}
