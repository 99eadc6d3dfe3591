import { defineTexts } from "../../i18n/texts";

export const progressTexts = defineTexts("progress", {
  level: { en: "LEVEL {{level}}", pt: "NÍVEL {{level}}", es: "NIVEL {{level}}" },
  xp: { en: "{{xp}} XP", pt: "{{xp}} XP", es: "{{xp}} XP" },
  toNextLevel: {
    en: "{{xp}} XP to level {{level}}",
    pt: "{{xp}} XP para o nível {{level}}",
    es: "{{xp}} XP para el nivel {{level}}",
  },
  unsentXp: {
    en: "About {{xp}} XP more once synced",
    pt: "Cerca de {{xp}} XP a mais após sincronizar",
    es: "Unos {{xp}} XP más al sincronizar",
  },
});
