import { defineTexts } from "../../i18n/texts";

export const streakTexts = defineTexts("streak", {
  title: { en: "Streak", pt: "Sequência", es: "Racha" },
  days_one: { en: "{{count}} day", pt: "{{count}} dia", es: "{{count}} día" },
  days_other: { en: "{{count}} days", pt: "{{count}} dias", es: "{{count}} días" },
  inARow_one: { en: "day in a row", pt: "dia seguido", es: "día seguido" },
  inARow_other: { en: "days in a row", pt: "dias seguidos", es: "días seguidos" },
  longest: { en: "longest", pt: "recorde", es: "récord" },
  active: { en: "Active day", pt: "Dia ativo", es: "Día activo" },
  safe: {
    en: "Today counts. See you tomorrow.",
    pt: "Hoje já valeu. Até amanhã.",
    es: "Hoy ya cuenta. Hasta mañana.",
  },
  rule: {
    en: "{{minutes}} minutes of activity or {{steps}} steps make today count.",
    pt: "{{minutes}} minutos de atividade ou {{steps}} passos fazem o dia valer.",
    es: "Con {{minutes}} minutos de actividad o {{steps}} pasos, hoy cuenta.",
  },
  minutes: { en: "Active minutes", pt: "Minutos ativos", es: "Minutos activos" },
  steps: { en: "Steps", pt: "Passos", es: "Pasos" },
});
