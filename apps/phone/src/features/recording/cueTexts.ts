import { defineTexts } from "../../i18n/texts";

export const cueTexts = defineTexts("recordingCues", {
  started: { en: "Recording started.", pt: "Gravação iniciada.", es: "Grabación iniciada." },
  paused: { en: "Paused.", pt: "Pausado.", es: "En pausa." },
  resumed: { en: "Resumed.", pt: "Retomado.", es: "Reanudado." },
  finished: { en: "Finished.", pt: "Concluído.", es: "Terminado." },
  gpsSilent: { en: "No GPS signal.", pt: "Sem sinal de GPS.", es: "Sin señal de GPS." },
  lap: {
    en: "Lap {{number}}, {{time}}.",
    pt: "Volta {{number}}, {{time}}.",
    es: "Vuelta {{number}}, {{time}}.",
  },
  km_one: {
    en: "One kilometre in {{time}}.",
    pt: "Um quilômetro em {{time}}.",
    es: "Un kilómetro en {{time}}.",
  },
  km_other: {
    en: "{{count}} kilometres in {{time}}.",
    pt: "{{count}} quilômetros em {{time}}.",
    es: "{{count}} kilómetros en {{time}}.",
  },
  mi_one: {
    en: "One mile in {{time}}.",
    pt: "Uma milha em {{time}}.",
    es: "Una milla en {{time}}.",
  },
  mi_other: {
    en: "{{count}} miles in {{time}}.",
    pt: "{{count}} milhas em {{time}}.",
    es: "{{count}} millas en {{time}}.",
  },
  kmPace: {
    en: "Average pace {{time}} per kilometre.",
    pt: "Ritmo médio de {{time}} por quilômetro.",
    es: "Ritmo medio de {{time}} por kilómetro.",
  },
  miPace: {
    en: "Average pace {{time}} per mile.",
    pt: "Ritmo médio de {{time}} por milha.",
    es: "Ritmo medio de {{time}} por milla.",
  },
  kmSpeed: {
    en: "Average speed {{speed}} kilometres an hour.",
    pt: "Velocidade média de {{speed}} quilômetros por hora.",
    es: "Velocidad media de {{speed}} kilómetros por hora.",
  },
  miSpeed: {
    en: "Average speed {{speed}} miles an hour.",
    pt: "Velocidade média de {{speed}} milhas por hora.",
    es: "Velocidad media de {{speed}} millas por hora.",
  },
  captured_one: {
    en: "One cell captured.",
    pt: "Uma célula conquistada.",
    es: "Una celda conquistada.",
  },
  captured_other: {
    en: "{{count}} cells captured.",
    pt: "{{count}} células conquistadas.",
    es: "{{count}} celdas conquistadas.",
  },
  hours_one: { en: "{{count}} hour", pt: "{{count}} hora", es: "{{count}} hora" },
  hours_other: { en: "{{count}} hours", pt: "{{count}} horas", es: "{{count}} horas" },
  minutes_one: { en: "{{count}} minute", pt: "{{count}} minuto", es: "{{count}} minuto" },
  minutes_other: { en: "{{count}} minutes", pt: "{{count}} minutos", es: "{{count}} minutos" },
  seconds_one: { en: "{{count}} second", pt: "{{count}} segundo", es: "{{count}} segundo" },
  seconds_other: { en: "{{count}} seconds", pt: "{{count}} segundos", es: "{{count}} segundos" },
});
