import { defineTexts } from "../../i18n/texts";

export const reportTexts = defineTexts("reports", {
  reports: { en: "Reports", pt: "Relatórios", es: "Informes" },
  period: { en: "Period", pt: "Período", es: "Periodo" },
  week: { en: "Week", pt: "Semana", es: "Semana" },
  month: { en: "Month", pt: "Mês", es: "Mes" },
  year: { en: "Year", pt: "Ano", es: "Año" },
  weekBefore: {
    en: "Week before: {{value}}",
    pt: "Semana anterior: {{value}}",
    es: "Semana anterior: {{value}}",
  },
  monthBefore: {
    en: "Month before: {{value}}",
    pt: "Mês anterior: {{value}}",
    es: "Mes anterior: {{value}}",
  },
  yearBefore: {
    en: "Year before: {{value}}",
    pt: "Ano anterior: {{value}}",
    es: "Año anterior: {{value}}",
  },
  training: { en: "Training", pt: "Treino", es: "Entrenamiento" },
  body: { en: "Body and habits", pt: "Corpo e hábitos", es: "Cuerpo y hábitos" },
  export: { en: "Export as CSV", pt: "Exportar como CSV", es: "Exportar como CSV" },
  nothingLogged: { en: "Nothing logged", pt: "Sem registros", es: "Sin registros" },
  distanceM: { en: "Distance", pt: "Distância", es: "Distancia" },
  movingS: { en: "Moving time", pt: "Tempo em movimento", es: "Tiempo en movimiento" },
  runSpeedMps: { en: "Running pace", pt: "Ritmo de corrida", es: "Ritmo de carrera" },
  load: { en: "Training load", pt: "Carga de treino", es: "Carga de entrenamiento" },
  cells: { en: "Cells captured", pt: "Células capturadas", es: "Celdas capturadas" },
  weightKg: { en: "Average weight", pt: "Peso médio", es: "Peso medio" },
  foodKcal: { en: "Food a day", pt: "Alimentação por dia", es: "Comida al día" },
  waterMl: { en: "Water a day", pt: "Água por dia", es: "Agua al día" },
  steps: { en: "Steps a day", pt: "Passos por dia", es: "Pasos al día" },
  mood: { en: "Mood, from 1 to 5", pt: "Humor, de 1 a 5", es: "Ánimo, de 1 a 5" },
});
