import { APP_ID, type NativeNeeds } from "./nativeNeeds";

const WIDGETS = [
  {
    iosName: "TodayWidget",
    androidId: "today",
    displayName: { en: "Today", pt: "Hoje", es: "Hoy" },
    description: {
      en: "Your streak, level, steps, water and next workout.",
      pt: "Sua sequência, nível, passos, água e próximo treino.",
      es: "Tu racha, nivel, pasos, agua y próximo entrenamiento.",
    },
  },
  {
    iosName: "TerritoryWidget",
    androidId: "territory",
    displayName: { en: "Territory", pt: "Território", es: "Territorio" },
    description: {
      en: "The cells that you hold, and those about to fade.",
      pt: "As suas células e as que estão para sumir.",
      es: "Tus celdas y las que estás por perder.",
    },
  },
];

const iosWidgets = {
  bundleIdentifier: `${APP_ID}.widgets`,
  groupIdentifier: `group.${APP_ID}`,
  widgets: WIDGETS.map(({ iosName, displayName, description }) => ({
    name: iosName,
    displayName: displayName.en,
    description: description.en,
    ios: { supportedFamilies: ["systemSmall", "systemMedium"] },
  })),
};

const androidWidgets = {
  enableNotifications: true,
  widgets: WIDGETS.map(({ androidId, displayName, description }) => ({
    id: androidId,
    displayName,
    description,
    targetCellWidth: 2,
    targetCellHeight: 2,
  })),
};

export const watchNeeds: NativeNeeds = {
  plugins: [
    ["expo-widgets", iosWidgets],
    ["@use-voltra/android-client", androidWidgets],
    "@bacons/apple-targets",
  ],
};
