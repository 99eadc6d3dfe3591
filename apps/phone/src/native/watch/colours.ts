import { createTheme } from "../../ui/theme";

/** Dark on any wallpaper, like the watch. */
export const { colours: WIDGET_COLOURS } = createTheme({
  isDark: true,
  accent: "lime",
  fontScale: 1,
  hasHaptics: false,
});
