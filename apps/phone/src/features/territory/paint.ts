import { SOLE_ID } from "@stomp/contract/sync/recordKind";
import type { Rival } from "@stomp/contract/territory/endpoints";
import type { Skin } from "@stomp/rules/progress/skins";
import { useMemo } from "react";
import { useRecord } from "../../data/hooks";
import type { MapShape } from "../../device/streetMap";
import { useTheme, withOpacity, type ColourName, type Colours } from "../../ui/theme";

const RIVAL_COLOURS = ["violet", "blue", "orange", "pink", "teal", "gold"] as const;
/** Rivals are paler and thinner, so own territory stands out even from the same skin. */
const RIVAL_STRENGTH = 0.55;
const RIVAL_STROKE_WIDTH = 1;

export type Paint = Omit<MapShape, "key" | "ring" | "holes">;
/** The theme's colours, with the skin that the athlete wears. */
export type Palette = Colours & { skin?: Skin };

/** Without colours of its own, a skin takes its wearer's. */
type SkinLook = { fill?: ColourName; stroke?: ColourName; opacity: number; strokeWidth: number };

const SKIN_LOOKS: Record<Skin, SkinLook> = {
  classic: { opacity: 0.4, strokeWidth: 2 },
  ember: { fill: "danger", stroke: "orange", opacity: 0.45, strokeWidth: 2 },
  ocean: { fill: "blue", stroke: "teal", opacity: 0.5, strokeWidth: 2 },
  orchid: { fill: "violet", stroke: "pink", opacity: 0.5, strokeWidth: 2 },
  chalk: { fill: "text", stroke: "text", opacity: 0.3, strokeWidth: 2.5 },
  lagoon: { fill: "teal", stroke: "gold", opacity: 0.55, strokeWidth: 2.5 },
  sunset: { fill: "orange", stroke: "pink", opacity: 0.6, strokeWidth: 3 },
  neon: { fill: "blue", stroke: "pink", opacity: 0.18, strokeWidth: 4 },
  aurora: { fill: "green", stroke: "violet", opacity: 0.6, strokeWidth: 3.5 },
  gold: { fill: "gold", stroke: "text", opacity: 0.75, strokeWidth: 3 },
};

export function usePalette(): Palette {
  const { colours } = useTheme();
  const skin = useRecord("progress", SOLE_ID).data?.body.skin;
  return useMemo(() => ({ ...colours, skin }), [colours, skin]);
}

export function ownPaint(palette: Palette): Paint {
  const {
    fill = "accent",
    stroke = fill,
    opacity,
    strokeWidth,
  } = SKIN_LOOKS[palette.skin ?? "classic"];
  return { fill: withOpacity(palette[fill], opacity), stroke: palette[stroke], strokeWidth };
}

export function rivalPaint(rival: Rival, colours: Colours): Paint {
  const skin = rival.kind === "named" ? rival.skin : undefined;
  const { fill = colourOf(rival), stroke = fill, opacity } = SKIN_LOOKS[skin ?? "classic"];
  return {
    fill: withOpacity(colours[fill], opacity * RIVAL_STRENGTH),
    stroke: colours[stroke],
    strokeWidth: RIVAL_STROKE_WIDTH,
  };
}

export function plainPaint(colour: string, opacity: number): Paint {
  return { fill: withOpacity(colour, opacity), stroke: colour };
}

export function faintPaint(colour: string): Paint {
  return { fill: withOpacity(colour, 0.1), stroke: withOpacity(colour, 0.25), strokeWidth: 1 };
}

/** For own cells that decay is about to take. */
export function fadingPaint({ orange }: Colours): Paint {
  return { ...plainPaint(orange, 0.35), isDashed: true };
}

function colourOf(rival: Rival): ColourName {
  if (rival.kind === "anonymous") return "grey";
  return RIVAL_COLOURS[parseInt(rival.id.slice(0, 6), 16) % RIVAL_COLOURS.length]!;
}
