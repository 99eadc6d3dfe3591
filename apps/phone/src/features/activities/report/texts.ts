import { defineTexts } from "../../../i18n/texts";

export const reportTexts = defineTexts("activityReport", {
  pace: { en: "Pace", pt: "Ritmo", es: "Ritmo" },
  speedChart: { en: "Speed", pt: "Velocidade", es: "Velocidad" },
  elevation: { en: "Elevation", pt: "Altitude", es: "Altitud" },
  heartRate: { en: "Heart rate", pt: "Frequência cardíaca", es: "Frecuencia cardíaca" },
  cadence: { en: "Cadence", pt: "Cadência", es: "Cadencia" },
  bpm: { en: "{{value}} bpm", pt: "{{value}} bpm", es: "{{value}} lpm" },
  stepsAMinute: {
    en: "{{value}} steps/min",
    pt: "{{value}} passos/min",
    es: "{{value}} pasos/min",
  },
  caloriesLabel: { en: "kcal", pt: "kcal", es: "kcal" },
  loadLabel: { en: "load", pt: "carga", es: "carga" },
  heartRateLabel: { en: "avg bpm", pt: "bpm médio", es: "lpm media" },
  cadenceLabel: { en: "cadence", pt: "cadência", es: "cadencia" },
  loadFrom_heartRate: {
    en: "Load comes from your heart rate.",
    pt: "A carga vem da sua frequência cardíaca.",
    es: "La carga sale de tu frecuencia cardíaca.",
  },
  loadFrom_effort: {
    en: "Load comes from how hard it felt: {{effort}} of 10.",
    pt: "A carga vem do esforço percebido: {{effort}} de 10.",
    es: "La carga sale del esfuerzo percibido: {{effort}} de 10.",
  },
  loadFrom_assumed: {
    en: "Load assumes a usual effort until you rate it.",
    pt: "A carga supõe um esforço comum até você avaliá-lo.",
    es: "La carga supone un esfuerzo normal hasta que lo valores.",
  },
  rateEffort: { en: "Rate effort", pt: "Avaliar esforço", es: "Valorar esfuerzo" },
  addWeight: { en: "Add your weight", pt: "Informar peso", es: "Añadir tu peso" },
  zones: { en: "Heart-rate zones", pt: "Zonas cardíacas", es: "Zonas cardíacas" },
  zonesBasis: {
    en: "From a maximum of {{bpm}} bpm, which you can set in Body data.",
    pt: "Com máxima de {{bpm}} bpm, que você ajusta em Dados corporais.",
    es: "Con una máxima de {{bpm}} lpm, que puedes ajustar en Datos corporales.",
  },
  recovery: { en: "Recovery", pt: "Recuperação", es: "Recuperación" },
  easy: { en: "Easy", pt: "Leve", es: "Suave" },
  aerobic: { en: "Aerobic", pt: "Aeróbica", es: "Aeróbica" },
  threshold: { en: "Threshold", pt: "Limiar", es: "Umbral" },
  maximum: { en: "Maximum", pt: "Máxima", es: "Máxima" },
  laps: { en: "Laps", pt: "Voltas", es: "Vueltas" },
  leftOut: {
    en: "{{excluded}} of {{total}} GPS points left out",
    pt: "{{excluded}} de {{total}} pontos de GPS descartados",
    es: "{{excluded}} de {{total}} puntos GPS descartados",
  },
  noneLeftOut: {
    en: "All {{total}} GPS points were used.",
    pt: "Todos os {{total}} pontos de GPS foram usados.",
    es: "Se usaron los {{total}} puntos GPS.",
  },
  accuracy: {
    en: "Accuracy worse than 30 m: {{points}}",
    pt: "Precisão pior que 30 m: {{points}}",
    es: "Precisión peor de 30 m: {{points}}",
  },
  speed: {
    en: "An impossible jump: {{points}}",
    pt: "Salto impossível: {{points}}",
    es: "Salto imposible: {{points}}",
  },
  time: {
    en: "A wrong time: {{points}}",
    pt: "Horário errado: {{points}}",
    es: "Hora errónea: {{points}}",
  },
});
