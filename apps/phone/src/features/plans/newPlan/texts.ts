import { defineTexts } from "../../../i18n/texts";

export const newPlanTexts = defineTexts("newPlan", {
  title: { en: "New plan", pt: "Novo plano", es: "Nuevo plan" },
  goal: { en: "Goal", pt: "Objetivo", es: "Objetivo" },
  raceDay: { en: "Race date", pt: "Data da prova", es: "Fecha de la carrera" },
  weekdays: { en: "Days you can run", pt: "Dias em que pode correr", es: "Días que puedes correr" },
  weekdaysHint: {
    en: "The last one takes the long run.",
    pt: "O último fica com o longão.",
    es: "El último es para la tirada larga.",
  },
  weekdaysProblem: {
    en: "Choose from {{min}} to {{max}} days.",
    pt: "Escolha de {{min}} a {{max}} dias.",
    es: "Elige entre {{min}} y {{max}} días.",
  },
  now: { en: "What you run now", pt: "O que você corre hoje", es: "Lo que corres ahora" },
  fromHistory: {
    en: "From the last three weeks of your History.",
    pt: "Com base nas últimas três semanas do seu Histórico.",
    es: "Según las últimas tres semanas de tu Historial.",
  },
  forBeginners: {
    en: "New to running? Leave these at 0 and start with walk-runs.",
    pt: "Começando agora? Deixe em 0 e alterne caminhada e corrida.",
    es: "¿Empiezas ahora? Déjalo en 0 y alterna caminar y correr.",
  },
  longest: { en: "Longest run", pt: "Maior corrida", es: "Carrera más larga" },
  weekly: { en: "In a week", pt: "Por semana", es: "Por semana" },
  fiveKilometres: { en: "5 km time", pt: "Tempo nos 5 km", es: "Tiempo en 5 km" },
  unknown: { en: "I don't know", pt: "Não sei", es: "No lo sé" },
  tooSoon: {
    en: "That is too soon to build up safely",
    pt: "É cedo demais para evoluir com segurança",
    es: "Es muy pronto para progresar con seguridad",
  },
  earliest: {
    en: "From what you run now, the earliest date that works is {{day}}.",
    pt: "Pelo que você corre hoje, a primeira data possível é {{day}}.",
    es: "Con lo que corres ahora, la primera fecha posible es el {{day}}.",
  },
  useEarliest: { en: "Use that date", pt: "Usar essa data", es: "Usar esa fecha" },
  weeks: { en: "weeks", pt: "semanas", es: "semanas" },
  peakRun: { en: "longest run", pt: "maior treino", es: "tirada máxima" },
  start: { en: "Start plan", pt: "Começar plano", es: "Empezar plan" },
});
