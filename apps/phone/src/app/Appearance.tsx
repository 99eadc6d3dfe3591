import {
  accentPreference,
  fontScalePreference,
  hapticsPreference,
  themePreference,
} from "@stomp/contract/account/preferences";
import type { Preference } from "@stomp/contract/sync/preference";
import { use, useEffect, useMemo, useState, type ReactNode } from "react";
import { StatusBar, useColorScheme } from "react-native";
import { createStore, useStore } from "zustand";
import { SessionContext } from "../data/hooks";
import type { StoredPreferences } from "../data/preferences";
import { useDevice } from "../device/context";
import { createWording, WordingContext } from "../i18n/wording";
import { createTheme, ThemeContext } from "../ui/theme";

const noPreferences = createStore<StoredPreferences>(() => ({}));

/** Turns the athlete's preferences into the theme, the language and the units. */
export function Appearance({ children }: { children: ReactNode }) {
  const { readLocale, foreground, colourScheme, clock } = useDevice();
  const stored = useStore(use(SessionContext)?.preferences.stored ?? noPreferences);
  const systemScheme = useColorScheme();

  // The phone's time zone or language may have changed while the app was away.
  const [phoneLocale, setPhoneLocale] = useState(readLocale);
  useEffect(
    () => foreground.subscribe((isOn) => isOn && setPhoneLocale(readLocale())),
    [foreground, readLocale],
  );
  const wording = useMemo(
    () => createWording(phoneLocale, stored, clock),
    [phoneLocale, stored, clock],
  );

  const scheme = themePreference.read(stored[themePreference.name]);
  useEffect(() => colourScheme.choose(scheme), [colourScheme, scheme]);

  const theme = useMemo(() => {
    const chosen = <Value,>({ name, read }: Preference<Value>) => read(stored[name]);
    return createTheme({
      isDark: (scheme === "system" ? systemScheme : scheme) === "dark",
      accent: chosen(accentPreference),
      fontScale: chosen(fontScalePreference),
      hasHaptics: chosen(hapticsPreference),
    });
  }, [stored, scheme, systemScheme]);

  return (
    <WordingContext value={wording}>
      <ThemeContext value={theme}>
        <StatusBar barStyle={theme.isDark ? "light-content" : "dark-content"} />
        {children}
      </ThemeContext>
    </WordingContext>
  );
}
