import { defineTexts } from "../../i18n/texts";

export const rankingTexts = defineTexts("rankings", {
  title: { en: "Rankings", pt: "Rankings", es: "Clasificación" },
  scope: { en: "Where", pt: "Onde", es: "Dónde" },
  global: { en: "Global", pt: "Global", es: "Global" },
  region: { en: "My region", pt: "Minha região", es: "Mi región" },
  period: { en: "Period", pt: "Período", es: "Periodo" },
  week: { en: "This week", pt: "Esta semana", es: "Esta semana" },
  month: { en: "This month", pt: "Este mês", es: "Este mes" },
  all: { en: "All time", pt: "Desde sempre", es: "Histórico" },
  tier: { en: "Tier", pt: "Divisão", es: "División" },
  tierNumber: { en: "Tier {{tier}}", pt: "Divisão {{tier}}", es: "División {{tier}}" },
  tierLevels: {
    en: "Levels {{from}} to {{to}}",
    pt: "Níveis {{from}} a {{to}}",
    es: "Niveles {{from}} a {{to}}",
  },
  ofTier: {
    en: "of {{total}} in your tier",
    pt: "de {{total}} na sua divisão",
    es: "de {{total}} en tu división",
  },
  toPass: {
    en: "{{xp}} XP to pass #{{place}}: {{distance}} at most",
    pt: "{{xp}} XP para passar o #{{place}}: no máximo {{distance}}",
    es: "{{xp}} XP para superar al #{{place}}: {{distance}} como mucho",
  },
  leading: {
    en: "Nobody is ahead of you.",
    pt: "Ninguém está à sua frente.",
    es: "Nadie va por delante de ti.",
  },
  unranked: {
    en: "You're not on the board yet",
    pt: "Você ainda não está no ranking",
    es: "Aún no estás en la tabla",
  },
  unrankedBody: {
    en: "One recorded activity puts you on it.",
    pt: "Basta gravar uma atividade para entrar.",
    es: "Basta con grabar una actividad para entrar.",
  },
  empty: {
    en: "First place is free",
    pt: "O primeiro lugar está livre",
    es: "El primer puesto está libre",
  },
  emptyBody: {
    en: "Nobody has scored here in this period.",
    pt: "Ninguém pontuou aqui neste período.",
    es: "Nadie ha puntuado aquí en este periodo.",
  },
  noRegion: { en: "Choose your region", pt: "Escolha sua região", es: "Elige tu región" },
  noRegionBody: {
    en: "You'll be ranked with the athletes who chose the same one.",
    pt: "Você disputa com os atletas que escolheram a mesma.",
    es: "Competirás con quienes hayan elegido la misma.",
  },
  shownAsAthlete: {
    en: "Others see “Athlete”",
    pt: "Os outros veem “Atleta”",
    es: "Los demás ven «Atleta»",
  },
});
