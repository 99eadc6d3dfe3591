import { defineTexts } from "../../../i18n/texts";

export const applicationTexts = defineTexts("professionalApplications", {
  iAmOne: { en: "I am a professional", pt: "Sou profissional", es: "Soy profesional" },
  profile: { en: "Professional profile", pt: "Perfil profissional", es: "Perfil profesional" },
  offer: {
    en: "Look after your clients in Stomp",
    pt: "Acompanhe seus clientes no Stomp",
    es: "Atiende a tus clientes en Stomp",
  },
  offerBody: {
    en: "For trainers, nutritionists, gyms and schools.",
    pt: "Para treinadores, nutricionistas, academias e escolas.",
    es: "Para entrenadores, nutricionistas, gimnasios y escuelas.",
  },
  directoryPage: {
    en: "A page in the directory",
    pt: "Uma página no diretório",
    es: "Una página en el directorio",
  },
  booking: {
    en: "An agenda that clients book",
    pt: "Horários que os clientes reservam",
    es: "Horarios que tus clientes reservan",
  },
  care: {
    en: "Tasks, nutrition plans and care files",
    pt: "Tarefas, planos alimentares e prontuários",
    es: "Tareas, planes de nutrición y fichas",
  },
  apply: { en: "Apply", pt: "Candidatar-se", es: "Solicitar" },
  applyAgain: { en: "Apply again", pt: "Candidatar-se de novo", es: "Solicitar de nuevo" },
  application: { en: "Application", pt: "Candidatura", es: "Solicitud" },
  name: { en: "Name in the directory", pt: "Nome no diretório", es: "Nombre en el directorio" },
  credentialsHint: {
    en: "Your qualification, and its registration number if it has one.",
    pt: "Sua formação e o número de registro, se houver.",
    es: "Tu titulación y el número de registro, si lo hay.",
  },
  where: { en: "Where you work", pt: "Onde você atende", es: "Dónde trabajas" },
  regionNeeded: { en: "Choose a region.", pt: "Escolha uma região.", es: "Elige una región." },
  bio: { en: "What you offer", pt: "O que você oferece", es: "Qué ofreces" },
  waiting: {
    en: "An organiser will read your application",
    pt: "Um organizador vai analisar sua candidatura",
    es: "Un organizador revisará tu solicitud",
  },
  approved: {
    en: "You are listed in the directory",
    pt: "Você está no diretório",
    es: "Apareces en el directorio",
  },
  declined: {
    en: "Your application as a professional was declined",
    pt: "Sua candidatura como profissional foi recusada",
    es: "Tu solicitud como profesional fue rechazada",
  },
  applications: {
    en: "Professional applications",
    pt: "Candidaturas de profissionais",
    es: "Solicitudes de profesionales",
  },
  newApplications_one: {
    en: "A professional has applied",
    pt: "Um profissional se candidatou",
    es: "Un profesional envió su solicitud",
  },
  newApplications_other: {
    en: "{{count}} professionals have applied",
    pt: "{{count}} profissionais se candidataram",
    es: "{{count}} profesionales enviaron su solicitud",
  },
  noApplications: {
    en: "No applications are waiting",
    pt: "Nenhuma candidatura pendente",
    es: "No hay solicitudes pendientes",
  },
});
