import type { Mission } from "@stomp/rules/progress/missions";
import type { Format } from "../../i18n/format";
import { defineTexts } from "../../i18n/texts";

export const missionTexts = defineTexts("missions", {
  title: { en: "Missions", pt: "Missões", es: "Misiones" },
  distance: { en: "Cover {{amount}}", pt: "Percorra {{amount}}", es: "Recorre {{amount}}" },
  time: { en: "Move for {{amount}}", pt: "Mexa-se por {{amount}}", es: "Muévete {{amount}}" },
  climb: { en: "Climb {{amount}}", pt: "Suba {{amount}}", es: "Sube {{amount}}" },
  days: {
    en: "Train on {{amount}} days",
    pt: "Treine em {{amount}} dias",
    es: "Entrena {{amount}} días",
  },
  capture: {
    en: "Capture {{amount}} cells",
    pt: "Capture {{amount}} células",
    es: "Captura {{amount}} celdas",
  },
  explore: {
    en: "Visit {{amount}} new cells",
    pt: "Visite {{amount}} células novas",
    es: "Visita {{amount}} celdas nuevas",
  },
  day: { en: "Daily", pt: "Do dia", es: "Del día" },
  week: { en: "Weekly", pt: "Da semana", es: "De la semana" },
  dayMission: { en: "Daily mission", pt: "Missão do dia", es: "Misión del día" },
  weekMission: { en: "Weekly mission", pt: "Missão da semana", es: "Misión de la semana" },
  earlier: { en: "Earlier", pt: "Anteriores", es: "Anteriores" },
  daysLeft_one: { en: "Ends at midnight", pt: "Termina à meia-noite", es: "Termina a medianoche" },
  daysLeft_other: {
    en: "{{count}} days left",
    pt: "Faltam {{count}} dias",
    es: "Quedan {{count}} días",
  },
  open: {
    en: "{{progress}} so far · {{xp}} XP",
    pt: "{{progress}} até agora · {{xp}} XP",
    es: "Llevas {{progress}} · {{xp}} XP",
  },
  done: { en: "Completed · +{{xp}} XP", pt: "Cumprida · +{{xp}} XP", es: "Cumplida · +{{xp}} XP" },
  expired: { en: "Expired", pt: "Expirou", es: "Caducó" },
  sizing: {
    en: "Missions are sized to your last four weeks. Manual entries don't count.",
    pt: "As missões seguem suas últimas quatro semanas. Registros manuais não contam.",
    es: "Las misiones se ajustan a tus últimas cuatro semanas. Los registros manuales no cuentan.",
  },
  none: {
    en: "New missions arrive once you're connected.",
    pt: "Novas missões chegam quando houver conexão.",
    es: "Las misiones nuevas llegan cuando haya conexión.",
  },
  switch: { en: "Mission completed", pt: "Missão cumprida", es: "Misión cumplida" },
  notice: {
    en: "Mission completed: +{{xp}} XP",
    pt: "Missão cumprida: +{{xp}} XP",
    es: "Misión cumplida: +{{xp}} XP",
  },
});

export function missionTitle(
  t: typeof missionTexts.en,
  format: Format,
  { kind, target }: Pick<Mission, "kind" | "target">,
): string {
  return t(kind, { amount: missionAmount(format, kind, target) });
}

export function missionAmount(format: Format, kind: Mission["kind"], amount: number): string {
  if (kind === "distance") return format.roundDistance(amount);
  if (kind === "climb") return format.shortDistance(amount);
  return kind === "time" ? `${format.number(Math.floor(amount / 60))} min` : format.number(amount);
}
