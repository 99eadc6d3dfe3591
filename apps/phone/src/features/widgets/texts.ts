import { defineTexts } from "../../i18n/texts";

export const widgetTexts = defineTexts("widgets", {
  steps_one: { en: "{{steps}} step", pt: "{{steps}} passo", es: "{{steps}} paso" },
  steps_other: { en: "{{steps}} steps", pt: "{{steps}} passos", es: "{{steps}} pasos" },
  water: { en: "{{litres}} L water", pt: "{{litres}} L de água", es: "{{litres}} L de agua" },
  nothingPlanned: {
    en: "No workout planned",
    pt: "Nenhum treino planejado",
    es: "Sin entrenamientos previstos",
  },
  nothingFades: {
    en: "Nothing fades this week",
    pt: "Nada some nesta semana",
    es: "Nada se pierde esta semana",
  },
  noCells: {
    en: "Head out to capture your first",
    pt: "Saia para capturar a primeira",
    es: "Sal a capturar la primera",
  },
  openApp: {
    en: "Open the app to start",
    pt: "Abra o app para começar",
    es: "Abre la app para empezar",
  },
});
