import { defineTexts } from "../../i18n/texts";

export const scheduleTexts = defineTexts("schedule", {
  schedule: { en: "Schedule", pt: "Agenda", es: "Agenda" },
  addWorkout: { en: "Add workout", pt: "Agendar treino", es: "Programar entreno" },
  editWorkout: { en: "Edit workout", pt: "Editar treino", es: "Editar entreno" },
  nothingPlanned: { en: "Nothing planned", pt: "Nada planejado", es: "Nada previsto" },
  nothingPlannedBody: {
    en: "Add a workout, or log one that you did.",
    pt: "Agende um treino ou registre um que você fez.",
    es: "Programa un entreno o anota uno que hiciste.",
  },
  planNext: {
    en: "Plan your next workout",
    pt: "Planeje o próximo treino",
    es: "Planea tu próximo entreno",
  },
  planNextBody: {
    en: "Once or weekly, with a reminder",
    pt: "Único ou semanal, com lembrete",
    es: "Único o semanal, con recordatorio",
  },
  start: { en: "Start", pt: "Iniciar", es: "Empezar" },
  log: { en: "Log", pt: "Registrar", es: "Anotar" },
  done: { en: "Done", pt: "Feito", es: "Hecho" },
  once: { en: "Once", pt: "Uma vez", es: "Una vez" },
  weekly: { en: "Weekly", pt: "Toda semana", es: "Cada semana" },
  weekdays: { en: "On these days", pt: "Nestes dias", es: "Estos días" },
  time: { en: "Time", pt: "Horário", es: "Hora" },
  sport: { en: "Sport", pt: "Esporte", es: "Deporte" },
  name: { en: "Name (optional)", pt: "Nome (opcional)", es: "Nombre (opcional)" },
  distance: { en: "Distance (optional)", pt: "Distância (opcional)", es: "Distancia (opcional)" },
  logActivity: { en: "Log activity", pt: "Registrar atividade", es: "Anotar actividad" },
  editTotals: {
    en: "Change time or distance",
    pt: "Alterar tempo ou distância",
    es: "Cambiar tiempo o distancia",
  },
  started: { en: "Started", pt: "Início", es: "Inicio" },
  duration: { en: "Duration", pt: "Duração", es: "Duración" },
  notEnded: {
    en: "It would end in the future. Pick an earlier start.",
    pt: "Ela terminaria no futuro. Escolha um início anterior.",
    es: "Terminaría en el futuro. Elige un inicio anterior.",
  },
  manualRule: {
    en: "A logged activity keeps your streak and earns XP for its distance. It captures no cells and counts for no ranking or record.",
    pt: "Uma atividade registrada mantém a sequência e rende XP pela distância. Não captura células nem conta para rankings ou recordes.",
    es: "Una actividad anotada mantiene tu racha y da XP por su distancia. No captura celdas ni cuenta para clasificaciones o récords.",
  },
  logged: { en: "Saved to History", pt: "Salva no Histórico", es: "Guardada en el Historial" },
});

export const reminderTexts = defineTexts("reminders", {
  reminders: { en: "Reminders", pt: "Lembretes", es: "Recordatorios" },
  reminder: { en: "Reminder", pt: "Lembrete", es: "Recordatorio" },
  none: { en: "None", pt: "Nenhum", es: "Ninguno" },
  atStart: { en: "At the start", pt: "Na hora", es: "A la hora" },
  minutesBefore: {
    en: "{{count}} min before",
    pt: "{{count}} min antes",
    es: "{{count}} min antes",
  },
  hoursBefore: { en: "{{count}} h before", pt: "{{count}} h antes", es: "{{count}} h antes" },
  water: { en: "Drink water", pt: "Beber água", es: "Beber agua" },
  weighIn: { en: "Weigh in", pt: "Pesar-se", es: "Pesarse" },
  from: { en: "From", pt: "Das", es: "Desde" },
  until: { en: "Until", pt: "Até", es: "Hasta" },
  howOften: { en: "How often", pt: "Frequência", es: "Frecuencia" },
  everyDay: { en: "Every day", pt: "Todo dia", es: "Cada día" },
  everyHours_one: { en: "Every hour", pt: "A cada hora", es: "Cada hora" },
  everyHours_other: {
    en: "Every {{count}} hours",
    pt: "A cada {{count}} horas",
    es: "Cada {{count}} horas",
  },
  workoutsHaveOwn: {
    en: "Each workout has its own reminder, which you set when you add or edit it.",
    pt: "Cada treino tem seu lembrete, definido ao agendar ou editar.",
    es: "Cada entreno tiene su recordatorio, que eliges al programarlo o editarlo.",
  },
  startsAt: { en: "Starts at {{time}}", pt: "Início: {{time}}", es: "Inicio: {{time}}" },
  drinkNow: {
    en: "Time for a glass of water",
    pt: "Hora de um copo de água",
    es: "Hora de un vaso de agua",
  },
  weighNow: { en: "Time to weigh in", pt: "Hora de se pesar", es: "Hora de pesarte" },
});
