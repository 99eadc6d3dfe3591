import { defineTexts } from "../../i18n/texts";

export const newsTexts = defineTexts("championshipNews", {
  statusSwitch: {
    en: "Championship status",
    pt: "Situação dos campeonatos",
    es: "Estado de los campeonatos",
  },
  announcementSwitch: {
    en: "Organisers' announcements",
    pt: "Avisos dos organizadores",
    es: "Avisos de los organizadores",
  },
  entrySwitch: {
    en: "Checks of your entries",
    pt: "Verificações das suas inscrições",
    es: "Comprobaciones de tus inscripciones",
  },
  activitySwitch: {
    en: "Reviews of your activities",
    pt: "Revisões das suas atividades",
    es: "Revisiones de tus actividades",
  },
  requestSwitch: {
    en: "Requests for a review",
    pt: "Pedidos de revisão",
    es: "Solicitudes de revisión",
  },
  organiserSwitch: {
    en: "Championships that you organise",
    pt: "Campeonatos que você organiza",
    es: "Campeonatos que organizas",
  },
  started: { en: "{{name}} has started", pt: "{{name}} começou", es: "{{name}} ha empezado" },
  ended: { en: "{{name}} has ended", pt: "{{name}} terminou", es: "{{name}} ha terminado" },
  endedBody: {
    en: "Uploads close 24 hours after the end.",
    pt: "Os envios fecham 24 horas após o fim.",
    es: "Los envíos cierran 24 horas después.",
  },
  closed: {
    en: "The results of {{name}} are final",
    pt: "O resultado de {{name}} é final",
    es: "Los resultados de {{name}} son definitivos",
  },
  cancelled: {
    en: "{{name}} was cancelled. Any fee is refunded.",
    pt: "{{name}} foi cancelado. Qualquer taxa será reembolsada.",
    es: "{{name}} se ha cancelado. Se reembolsa lo pagado.",
  },
  won: {
    en: "You won a prize in {{name}}",
    pt: "Você ganhou um prêmio em {{name}}",
    es: "Has ganado un premio en {{name}}",
  },
  claimed: {
    en: "A winner of {{name}} claimed the prize",
    pt: "Um vencedor de {{name}} pediu o prêmio",
    es: "Un ganador de {{name}} reclamó el premio",
  },
  reviewRequests_one: {
    en: "{{count}} new request to review an activity",
    pt: "{{count}} novo pedido de revisão de atividade",
    es: "{{count}} nueva solicitud de revisión de actividad",
  },
  reviewRequests_other: {
    en: "{{count}} new requests to review an activity",
    pt: "{{count}} novos pedidos de revisão de atividade",
    es: "{{count}} nuevas solicitudes de revisión de actividad",
  },
  reviewTask: {
    en: "Flagged entries await your review",
    pt: "Há inscrições sinalizadas para você revisar",
    es: "Hay inscripciones marcadas que revisar",
  },
  closeTask: {
    en: "Your championship has ended, and is yours to close",
    pt: "Seu campeonato terminou e cabe a você encerrá-lo",
    es: "Tu campeonato ha terminado y te toca cerrarlo",
  },
  flaggedEntry: {
    en: "Your entry was flagged for review",
    pt: "Sua inscrição foi sinalizada para revisão",
    es: "Tu inscripción se marcó para revisión",
  },
  validEntry: {
    en: "A moderator cleared your entry",
    pt: "Um moderador liberou sua inscrição",
    es: "Un moderador validó tu inscripción",
  },
  rejectedEntry: {
    en: "A moderator rejected your entry",
    pt: "Um moderador rejeitou sua inscrição",
    es: "Un moderador rechazó tu inscripción",
  },
  validActivity: {
    en: "A moderator cleared your activity",
    pt: "Um moderador liberou sua atividade",
    es: "Un moderador validó tu actividad",
  },
  rejectedActivity: {
    en: "A moderator rejected your activity",
    pt: "Um moderador rejeitou sua atividade",
    es: "Un moderador rechazó tu actividad",
  },
});
