import { createContext, use } from "react";
import { useTheme } from "./theme";

const MAP_SHADOW = "0 1px 4px #00000040";

export const IsOnCardContext = createContext(false);
export const IsOverMapContext = createContext(false);

/** The ground of a control, which must stand out from whatever it lies on. */
export function useRaisedColour(): string {
  const { colours } = useTheme();
  if (use(IsOnCardContext)) return colours.line;
  return use(IsOverMapContext) ? colours.raised : colours.card;
}

/** A street map has every shade, so a ground alone would not set a control apart from it. */
export function useMapShadow(): string | undefined {
  return use(IsOverMapContext) ? MAP_SHADOW : undefined;
}
