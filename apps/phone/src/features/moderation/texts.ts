import { defineRefusals } from "../../i18n/failureText";
import { defineTexts } from "../../i18n/texts";

export const moderationTexts = defineTexts("moderation", {
  profile: { en: "Profile", pt: "Perfil", es: "Perfil" },
  post: { en: "Post", pt: "Publicação", es: "Publicación" },
  comment: { en: "Comment", pt: "Comentário", es: "Comentario" },
  message: { en: "Message", pt: "Mensagem", es: "Mensaje" },
  route: { en: "Route", pt: "Rota", es: "Ruta" },
  group: { en: "Group", pt: "Grupo", es: "Grupo" },
  event: { en: "Event", pt: "Evento", es: "Evento" },

  report: { en: "Report", pt: "Denunciar", es: "Denunciar" },
  whatIsWrong: {
    en: "What is wrong with it?",
    pt: "Qual é o problema?",
    es: "¿Cuál es el problema?",
  },
  spam: { en: "Spam or a scam", pt: "Spam ou golpe", es: "Spam o estafa" },
  harassment: {
    en: "Harassment or bullying",
    pt: "Assédio ou bullying",
    es: "Acoso o intimidación",
  },
  hate: { en: "Hate speech", pt: "Discurso de ódio", es: "Discurso de odio" },
  sexual: { en: "Sexual content", pt: "Conteúdo sexual", es: "Contenido sexual" },
  danger: { en: "Violent or dangerous", pt: "Violento ou perigoso", es: "Violento o peligroso" },
  other: { en: "Something else", pt: "Outro motivo", es: "Otro motivo" },
  note: { en: "Details (optional)", pt: "Detalhes (opcional)", es: "Detalles (opcional)" },
  whoSees: {
    en: "A moderator sees what you report. Its author is not told who reported it.",
    pt: "Um moderador vê o que você denunciar. O autor não fica sabendo quem denunciou.",
    es: "Un moderador verá lo que denuncies. Su autor no sabrá quién lo denunció.",
  },
  send: { en: "Send report", pt: "Enviar denúncia", es: "Enviar denuncia" },
  sent: {
    en: "Thank you. A moderator will look at it.",
    pt: "Obrigado. Um moderador vai analisar.",
    es: "Gracias. Un moderador lo revisará.",
  },

  queue: { en: "Reported content", pt: "Denúncias", es: "Denuncias" },
  reportsWait: {
    en: "Reports are waiting",
    pt: "Há denúncias à espera",
    es: "Hay denuncias en espera",
  },
  open: { en: "Open", pt: "Abertas", es: "Abiertas" },
  upheld: { en: "Upheld", pt: "Acatadas", es: "Aceptadas" },
  dismissed: { en: "Dismissed", pt: "Descartadas", es: "Descartadas" },
  noReports: { en: "No reports here", pt: "Nenhuma denúncia aqui", es: "No hay denuncias aquí" },
  noReportsBody: {
    en: "What athletes report arrives under Open, the oldest first.",
    pt: "As denúncias chegam em Abertas, das mais antigas para as mais novas.",
    es: "Las denuncias llegan a Abiertas, de la más antigua a la más nueva.",
  },
  suspendedAthlete: { en: "Suspended account", pt: "Conta suspensa", es: "Cuenta suspendida" },
  dismiss: { en: "Dismiss", pt: "Descartar", es: "Descartar" },
  dismissQuestion: {
    en: "Dismiss this report?",
    pt: "Descartar esta denúncia?",
    es: "¿Descartar esta denuncia?",
  },
  uphold: { en: "Uphold", pt: "Acatar", es: "Aceptar" },
  lift: { en: "Lift suspension", pt: "Retirar suspensão", es: "Levantar suspensión" },
  decision: { en: "Decision", pt: "Decisão", es: "Decisión" },
  removeContent: {
    en: "Remove the content",
    pt: "Remover o conteúdo",
    es: "Eliminar el contenido",
  },
  resetProfile: {
    en: "Reset name, handle and photo",
    pt: "Redefinir nome, usuário e foto",
    es: "Restablecer nombre, usuario y foto",
  },
  cannotBeUndone: {
    en: "This cannot be undone.",
    pt: "Não dá para desfazer.",
    es: "No se puede deshacer.",
  },
  suspend: { en: "Suspend the account", pt: "Suspender a conta", es: "Suspender la cuenta" },
  suspendDetail: {
    en: "It is hidden and cannot post until this is lifted.",
    pt: "Ela fica oculta e sem publicar até a suspensão ser retirada.",
    es: "Queda oculta y sin publicar hasta que se levante.",
  },
  suspensionReason: {
    en: "Reason shown to the athlete",
    pt: "Motivo mostrado ao atleta",
    es: "Motivo que verá el atleta",
  },
  apply: { en: "Apply", pt: "Aplicar", es: "Aplicar" },
});

defineRefusals("moderationRefusals", {
  REPORT_DECIDED: {
    en: "This report has been decided already.",
    pt: "Esta denúncia já foi decidida.",
    es: "Esta denuncia ya está resuelta.",
  },
});
