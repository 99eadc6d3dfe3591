import { defineTexts } from "../../i18n/texts";

export const progressTexts = defineTexts("progress", {
  title: { en: "Progress", pt: "Progresso", es: "Progreso" },
  menuRow: { en: "Level and achievements", pt: "Nível e conquistas", es: "Nivel y logros" },
  level: { en: "LEVEL {{level}}", pt: "NÍVEL {{level}}", es: "NIVEL {{level}}" },
  levelWord: { en: "level", pt: "nível", es: "nivel" },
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
  xpRule: {
    en: "10 XP a kilometre, 2 a captured cell, and more for missions.",
    pt: "10 XP por quilômetro, 2 por célula capturada e mais pelas missões.",
    es: "10 XP por kilómetro, 2 por celda capturada y más por las misiones.",
  },
  history: { en: "XP history", pt: "Histórico de XP", es: "Historial de XP" },
  noXp: { en: "No XP yet", pt: "Ainda sem XP", es: "Aún no tienes XP" },
  firstCells: {
    en: "Capture your first cells",
    pt: "Capture suas primeiras células",
    es: "Captura tus primeras celdas",
  },
  firstCellsBody: {
    en: "Record a run, walk or ride outdoors.",
    pt: "Grave uma atividade ao ar livre.",
    es: "Graba una actividad al aire libre.",
  },
  forDistance: {
    en: "{{xp}} for {{distance}}",
    pt: "{{xp}} por {{distance}}",
    es: "{{xp}} por {{distance}}",
  },
  forCells_one: {
    en: "{{xp}} for {{count}} cell",
    pt: "{{xp}} por {{count}} célula",
    es: "{{xp}} por {{count}} celda",
  },
  forCells_other: {
    en: "{{xp}} for {{count}} cells",
    pt: "{{xp}} por {{count}} células",
    es: "{{xp}} por {{count}} celdas",
  },
  levelSwitch: { en: "New level", pt: "Novo nível", es: "Nuevo nivel" },
  levelReached: {
    en: "You reached level {{level}}",
    pt: "Você chegou ao nível {{level}}",
    es: "Llegaste al nivel {{level}}",
  },
  skinWaiting: {
    en: "A new skin is waiting for your territory.",
    pt: "Um visual novo espera pelo seu território.",
    es: "Hay un aspecto nuevo para tu territorio.",
  },
});
