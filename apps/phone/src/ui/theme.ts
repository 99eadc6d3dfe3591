import type { Accent } from "@stomp/contract/account/preferences";
import { createContext, use } from "react";
import { Platform } from "react-native";

export const SCREEN_PADDING = 16;
export const CARD_RADIUS = 18;
export const TOUCH_SIZE = Platform.OS === "android" ? 48 : 44;

/** Of the accent behind the athlete's own line on a card. */
export const HIGHLIGHT_OPACITY = 0.1;

const DARK = {
  background: "#0e1116",
  card: "#191e26",
  line: "#2a313c",
  map: "#141922",
  raised: "#3b4452",
  text: "#f3f5f7",
  muted: "#9aa4b2",
  onAccent: "#101400",
  danger: "#ff8585",
  orange: "#ff9142",
  gold: "#f5c542",
  green: "#5fd68a",
  blue: "#5cadff",
  violet: "#b197fc",
  pink: "#f783c3",
  teal: "#3bd4c7",
  grey: "#8791a0",
};

const LIGHT: typeof DARK = {
  background: "#f4f5f7",
  card: "#ffffff",
  line: "#e1e4e9",
  map: "#e9ecf0",
  raised: "#ffffff",
  text: "#12161c",
  muted: "#5c6675",
  onAccent: "#ffffff",
  danger: "#c22525",
  orange: "#b04e00",
  gold: "#8a6400",
  green: "#1b7a3d",
  blue: "#1268c4",
  violet: "#6d47d4",
  pink: "#b82b78",
  teal: "#06736c",
  grey: "#66707f",
};

export const ACCENT_COLOURS: Record<Accent, { dark: string; light: string }> = {
  lime: { dark: "#b8f135", light: "#2f7d12" },
  sky: { dark: "#5cd0ff", light: "#0a6aa8" },
  violet: { dark: "#c3a8ff", light: "#6a3fd0" },
  coral: { dark: "#ff8f7a", light: "#bf3a22" },
  amber: { dark: "#ffc83d", light: "#8f5e00" },
};

export type Colours = typeof DARK & { accent: string };
export type ColourName = keyof Colours;

export type Theme = { isDark: boolean; colours: Colours; fontScale: number; hasHaptics: boolean };

export function createTheme({
  accent,
  ...rest
}: Omit<Theme, "colours"> & { accent: Accent }): Theme {
  const { dark, light } = ACCENT_COLOURS[accent];
  return {
    ...rest,
    colours: rest.isDark ? { ...DARK, accent: dark } : { ...LIGHT, accent: light },
  };
}

export const ThemeContext = createContext(
  createTheme({ isDark: true, accent: "lime", fontScale: 1, hasHaptics: true }),
);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Takes a colour as #rrggbb. */
export function withOpacity(colour: string, opacity: number): string {
  return (
    colour +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, "0")
  );
}
