import { defineTexts } from "../../i18n/texts";

const logToday = { en: "Log today", pt: "Registrar hoje", es: "Anotar hoy" };

export const moodTexts = defineTexts("mood", {
  logToday,
  emotions: { en: "Emotions", pt: "Emoções", es: "Emociones" },
  question: { en: "How do you feel?", pt: "Como você está?", es: "¿Cómo te sientes?" },
  calendar: { en: "Calendar", pt: "Calendário", es: "Calendario" },
  mood1: { en: "Awful", pt: "Péssimo", es: "Muy mal" },
  mood2: { en: "Low", pt: "Mal", es: "Mal" },
  mood3: { en: "Okay", pt: "Normal", es: "Normal" },
  mood4: { en: "Good", pt: "Bem", es: "Bien" },
  mood5: { en: "Great", pt: "Ótimo", es: "Genial" },
  note: { en: "Note (optional)", pt: "Nota (opcional)", es: "Nota (opcional)" },
  empty: {
    en: "Tap a day to note how you felt.",
    pt: "Toque em um dia para anotar como se sentiu.",
    es: "Toca un día para anotar cómo te sentiste.",
  },
});

export const cycleTexts = defineTexts("cycle", {
  logToday,
  cycle: { en: "Cycle", pt: "Ciclo", es: "Ciclo" },
  noPeriod: {
    en: "Log your last period",
    pt: "Registre a última menstruação",
    es: "Anota tu último periodo",
  },
  noPeriodBody: {
    en: "Tap its days to get an estimate of the next.",
    pt: "Toque nos dias dela para estimar a próxima.",
    es: "Toca sus días para estimar el siguiente.",
  },
  nextEstimated: {
    en: "Next period, estimated",
    pt: "Próxima menstruação, estimativa",
    es: "Próximo periodo, estimado",
  },
  wasEstimated: {
    en: "Your period was estimated for",
    pt: "Sua menstruação estava estimada para",
    es: "Tu periodo estaba estimado para el",
  },
  estimatedPeriod: { en: "Estimated period", pt: "Menstruação estimada", es: "Periodo estimado" },
  dayOfCycle: {
    en: "Day {{day}} of your cycle",
    pt: "Dia {{day}} do seu ciclo",
    es: "Día {{day}} de tu ciclo",
  },
  ownCycle: {
    en: "Your cycles last about {{days}} days.",
    pt: "Seus ciclos duram cerca de {{days}} dias.",
    es: "Tus ciclos duran unos {{days}} días.",
  },
  typicalCycle: {
    en: "Assumes {{days}} days until you have logged a whole cycle.",
    pt: "Considera {{days}} dias até você registrar um ciclo inteiro.",
    es: "Supone {{days}} días hasta que anotes un ciclo entero.",
  },
  disclaimer: {
    en: "Hollow dots are an estimate from your entries. It is not medical advice, and not for contraception.",
    pt: "Os pontos vazados são uma estimativa a partir dos seus registros. Não é conselho médico nem serve como contracepção.",
    es: "Los puntos huecos son una estimación a partir de tus registros. No es consejo médico ni sirve como anticonceptivo.",
  },
  flow: { en: "Flow", pt: "Fluxo", es: "Flujo" },
  none: { en: "None", pt: "Nenhum", es: "Nada" },
  spotting: { en: "Spotting", pt: "Escape", es: "Manchado" },
  light: { en: "Light", pt: "Leve", es: "Leve" },
  medium: { en: "Medium", pt: "Médio", es: "Medio" },
  heavy: { en: "Heavy", pt: "Intenso", es: "Intenso" },
  symptoms: { en: "Symptoms", pt: "Sintomas", es: "Síntomas" },
  cramps: { en: "Cramps", pt: "Cólicas", es: "Cólicos" },
  headache: { en: "Headache", pt: "Dor de cabeça", es: "Dolor de cabeza" },
  bloating: { en: "Bloating", pt: "Inchaço", es: "Hinchazón" },
  tenderBreasts: { en: "Tender breasts", pt: "Seios sensíveis", es: "Pechos sensibles" },
  backache: { en: "Backache", pt: "Dor nas costas", es: "Dolor de espalda" },
  tiredness: { en: "Tiredness", pt: "Cansaço", es: "Cansancio" },
  moodSwings: { en: "Mood swings", pt: "Oscilações de humor", es: "Cambios de humor" },
  nausea: { en: "Nausea", pt: "Náusea", es: "Náuseas" },
  acne: { en: "Acne", pt: "Acne", es: "Acné" },
  poorSleep: { en: "Poor sleep", pt: "Sono ruim", es: "Mal sueño" },
});
