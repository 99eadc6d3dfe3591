import { defineTexts } from "../../i18n/texts";

export const partnerTexts = defineTexts("partners", {
  program: { en: "Partner program", pt: "Programa de parceiros", es: "Programa de socios" },
  offer: {
    en: "Bring your community to Stomp",
    pt: "Traga sua comunidade para o Stomp",
    es: "Trae a tu comunidad a Stomp",
  },
  offerDetail: {
    en: "For clubs, coaches and creators.",
    pt: "Para clubes, treinadores e criadores.",
    es: "Para clubes, entrenadores y creadores.",
  },
  ownCode: {
    en: "A code of your own to share",
    pt: "Um código só seu para divulgar",
    es: "Un código propio para compartir",
  },
  ownReward: {
    en: "Credits for each athlete who subscribes",
    pt: "Créditos por atleta que assinar",
    es: "Créditos por cada atleta que se suscribe",
  },
  ownFigures: {
    en: "Sign-ups and earnings at a glance",
    pt: "Cadastros e ganhos em um só lugar",
    es: "Registros y ganancias de un vistazo",
  },
  apply: { en: "Apply", pt: "Candidatar-se", es: "Solicitar" },
  applied: { en: "Application sent", pt: "Candidatura enviada", es: "Solicitud enviada" },
  appliedDetail: {
    en: "You'll be notified once an organiser has read it.",
    pt: "Avisaremos quando um organizador a analisar.",
    es: "Te avisaremos cuando un organizador la revise.",
  },
  approved: {
    en: "You are now a Stomp partner",
    pt: "Sua parceria com o Stomp foi aprovada",
    es: "Ya formas parte del programa de socios",
  },
  declined: {
    en: "Your partner application was declined",
    pt: "Sua candidatura de parceria foi recusada",
    es: "Tu solicitud de socio fue rechazada",
  },
  application: { en: "Application", pt: "Candidatura", es: "Solicitud" },
  name: {
    en: "Club, business or channel",
    pt: "Clube, empresa ou canal",
    es: "Club, negocio o canal",
  },
  pitch: {
    en: "Who would you bring, and how?",
    pt: "Quem você traria, e como?",
    es: "¿A quién traerías y cómo?",
  },
  pitchHint: {
    en: "Organisers see only what you write here.",
    pt: "Os organizadores só veem o que você escrever aqui.",
    es: "Los organizadores solo ven lo que escribas aquí.",
  },
  send: { en: "Send application", pt: "Enviar candidatura", es: "Enviar solicitud" },
  applications: {
    en: "Partner applications",
    pt: "Candidaturas de parceiros",
    es: "Solicitudes de socios",
  },
  newApplications_one: {
    en: "A new partner application",
    pt: "Uma nova candidatura de parceria",
    es: "Una solicitud de socio nueva",
  },
  newApplications_other: {
    en: "{{count}} new partner applications",
    pt: "{{count}} novas candidaturas de parceria",
    es: "{{count}} solicitudes de socio nuevas",
  },
  noApplications: {
    en: "No applications are waiting",
    pt: "Nenhuma candidatura pendente",
    es: "No hay solicitudes pendientes",
  },
  reward: {
    en: "Credits for each subscriber",
    pt: "Créditos por assinante",
    es: "Créditos por suscriptor",
  },
});
