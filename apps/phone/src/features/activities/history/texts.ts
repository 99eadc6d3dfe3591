import { defineTexts } from "../../../i18n/texts";

export const historyTexts = defineTexts("history", {
  search: {
    en: "Search names and notes",
    pt: "Buscar nomes e notas",
    es: "Buscar nombres y notas",
  },
  allSports: { en: "All sports", pt: "Todos", es: "Todos" },
  noMatch: { en: "Nothing matches", pt: "Nada encontrado", es: "Sin resultados" },
  noMatchBody: {
    en: "Try other words or another sport.",
    pt: "Tente outras palavras ou outro esporte.",
    es: "Prueba con otras palabras u otro deporte.",
  },
  week: { en: "Weeks", pt: "Semanas", es: "Semanas" },
  month: { en: "Months", pt: "Meses", es: "Meses" },
  activities_one: { en: "activity", pt: "atividade", es: "actividad" },
  activities_other: { en: "activities", pt: "atividades", es: "actividades" },
});
