import { defineRefusals } from "../../i18n/failureText";
import { defineTexts } from "../../i18n/texts";

export const supportTexts = defineTexts("support", {
  title: { en: "Support", pt: "Suporte", es: "Soporte" },
  help: { en: "Ask for help", pt: "Pedir ajuda", es: "Pedir ayuda" },
  bug: { en: "Report a bug", pt: "Relatar um erro", es: "Informar de un error" },
  emptyTitle: {
    en: "How can we help?",
    pt: "Como podemos ajudar?",
    es: "¿En qué podemos ayudarte?",
  },
  emptyBody: {
    en: "Ask a question or tell us what went wrong. The answer arrives here.",
    pt: "Faça uma pergunta ou conte o que deu errado. A resposta chega aqui.",
    es: "Haz una pregunta o cuéntanos qué falló. La respuesta llegará aquí.",
  },
  helpField: { en: "Your question", pt: "Sua pergunta", es: "Tu pregunta" },
  bugField: { en: "What happened?", pt: "O que aconteceu?", es: "¿Qué ha pasado?" },
  helpHint: {
    en: "Tell us what you are trying to do.",
    pt: "Conte o que você está tentando fazer.",
    es: "Cuéntanos qué intentas hacer.",
  },
  bugHint: {
    en: "What you did, what you expected and what you saw.",
    pt: "O que você fez, o que esperava e o que viu.",
    es: "Qué hiciste, qué esperabas y qué viste.",
  },
  screenshot: { en: "Screenshot", pt: "Captura de tela", es: "Captura de pantalla" },
  attachLogs: { en: "Attach logs", pt: "Anexar registros", es: "Adjuntar registros" },
  attachLogsDetail: {
    en: "Your phone's model, recent screens and errors. No positions or health data.",
    pt: "Modelo do celular, telas e erros recentes. Sem posições nem dados de saúde.",
    es: "Modelo del teléfono, pantallas y errores recientes. Sin posiciones ni datos de salud.",
  },
  logs: { en: "Attached logs", pt: "Registros anexados", es: "Registros adjuntos" },
  unsent: {
    en: "Unsent changes: {{count}}",
    pt: "Alterações não enviadas: {{count}}",
    es: "Cambios sin enviar: {{count}}",
  },
  sent: {
    en: "Sent. We'll tell you when there is an answer.",
    pt: "Enviado. Avisaremos quando houver resposta.",
    es: "Enviado. Te avisaremos cuando haya respuesta.",
  },
  helpTicket: { en: "Question", pt: "Pergunta", es: "Pregunta" },
  bugTicket: { en: "Bug report", pt: "Relato de erro", es: "Informe de error" },
  open: { en: "Waiting", pt: "Aguardando", es: "En espera" },
  answered: { en: "Answered", pt: "Respondido", es: "Respondido" },
  closed: { en: "Solved", pt: "Resolvido", es: "Resuelto" },
  team: { en: "Stomp support", pt: "Suporte do Stomp", es: "Soporte de Stomp" },
  reply: { en: "Reply", pt: "Resposta", es: "Respuesta" },
  inbox: { en: "Support inbox", pt: "Caixa do suporte", es: "Buzón de soporte" },
  inboxEmpty: { en: "No requests here", pt: "Nenhum pedido aqui", es: "No hay solicitudes aquí" },
  inboxEmptyBody: {
    en: "New questions and bug reports arrive under Waiting.",
    pt: "Novas perguntas e relatos de erro chegam em Aguardando.",
    es: "Las preguntas y los informes de error nuevos llegan a En espera.",
  },
  markSolved: { en: "Mark as solved", pt: "Marcar como resolvido", es: "Marcar como resuelto" },
  answers: { en: "Answers from support", pt: "Respostas do suporte", es: "Respuestas de soporte" },
  hasAnswered: {
    en: "Support has answered you",
    pt: "O suporte respondeu",
    es: "Soporte te ha respondido",
  },
});

defineRefusals("supportRefusals", {
  TICKET_FULL: {
    en: "This conversation is full. Start a new request.",
    pt: "Esta conversa está cheia. Abra um novo pedido.",
    es: "Esta conversación está llena. Abre una solicitud nueva.",
  },
});
