import { defineTexts } from "../../i18n/texts";

export const planTexts = defineTexts("plans", {
  title: { en: "Running plan", pt: "Plano de corrida", es: "Plan de carrera" },
  empty: { en: "Train for a race", pt: "Treine para uma prova", es: "Entrena para una carrera" },
  emptyBody: {
    en: "From a first 5 km to the marathon, starting from what you run now.",
    pt: "Dos primeiros 5 km à maratona, a partir do que você corre hoje.",
    es: "De los primeros 5 km al maratón, a partir de lo que corres ahora.",
  },
  agendaDetail: {
    en: "{{goal}} plan · {{week}}",
    pt: "Plano: {{goal}} · {{week}}",
    es: "Plan: {{goal}} · {{week}}",
  },
  make: { en: "Make a plan", pt: "Criar um plano", es: "Crear un plan" },
  end: { en: "End plan", pt: "Encerrar plano", es: "Terminar plan" },
  endQuestion: { en: "End this plan?", pt: "Encerrar este plano?", es: "¿Terminar este plan?" },
  endWarning: {
    en: "Its calendar goes. Your runs stay in History.",
    pt: "O calendário some. Suas corridas ficam no Histórico.",
    es: "Su calendario se borra. Tus carreras siguen en el Historial.",
  },
  daysToGo_one: { en: "day to go", pt: "dia restante", es: "día restante" },
  daysToGo_other: { en: "days to go", pt: "dias restantes", es: "días restantes" },
  predicted: { en: "predicted", pt: "previsão", es: "previsión" },
  sessionsDone: { en: "sessions", pt: "treinos", es: "sesiones" },
  weeklyDistance: {
    en: "Training distance by week",
    pt: "Distância de treino por semana",
    es: "Distancia de entrenamiento por semana",
  },
  weekView: { en: "Week", pt: "Semana", es: "Semana" },
  monthView: { en: "Month", pt: "Mês", es: "Mes" },
  insightsView: { en: "Insights", pt: "Análises", es: "Análisis" },
  week: { en: "Week {{number}}", pt: "Semana {{number}}", es: "Semana {{number}}" },
  leadIn: { en: "First days", pt: "Primeiros dias", es: "Primeros días" },
  base: { en: "Base", pt: "Base", es: "Base" },
  build: { en: "Build", pt: "Construção", es: "Desarrollo" },
  peak: { en: "Peak", pt: "Pico", es: "Pico" },
  taper: { en: "Taper", pt: "Polimento", es: "Puesta a punto" },
  lighter: { en: "Lighter week", pt: "Semana leve", es: "Semana de descarga" },
  restDay: { en: "Rest day", pt: "Dia de descanso", es: "Día de descanso" },
  clinician: {
    en: "Please see a clinician",
    pt: "Procure um profissional de saúde",
    es: "Consulta a un profesional sanitario",
  },
  repeatedPain: {
    en: "You have marked pain {{times}} times in this plan. Have it looked at before you run on.",
    pt: "Você marcou dor {{times}} vezes neste plano. Faça uma avaliação antes de continuar.",
    es: "Has marcado dolor {{times}} veces en este plan. Que lo valoren antes de seguir.",
  },
  painBeforeRace: {
    en: "The race keeps its distance, but it comes within a week of pain.",
    pt: "A prova mantém a distância, mas vem menos de uma semana após a dor.",
    es: "La carrera mantiene su distancia, pero llega a menos de una semana del dolor.",
  },
});
