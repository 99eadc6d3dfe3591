import { defineRefusals } from "../../../i18n/failureText";
import { defineTexts } from "../../../i18n/texts";

export const linkTexts = defineTexts("professionalLinks", {
  ask: { en: "Ask to be a client", pt: "Pedir para ser cliente", es: "Pedir ser cliente" },
  request: { en: "Request", pt: "Pedido", es: "Solicitud" },
  sendRequest: { en: "Send request", pt: "Enviar pedido", es: "Enviar solicitud" },
  invitation: { en: "Invitation", pt: "Convite", es: "Invitación" },
  invitesYou: {
    en: "{{name}} invites you",
    pt: "{{name}} convidou você",
    es: "{{name}} te invita",
  },
  answer: { en: "Answer", pt: "Responder", es: "Responder" },
  openLink: { en: "Manage your link", pt: "Gerenciar vínculo", es: "Gestionar el vínculo" },
  withdraw: { en: "Withdraw request", pt: "Retirar pedido", es: "Retirar solicitud" },
  awaitsYou: {
    en: "Waiting for your answer",
    pt: "Aguardando sua resposta",
    es: "Esperando tu respuesta",
  },
  awaitsThem: { en: "Waiting for an answer", pt: "Aguardando resposta", es: "Esperando respuesta" },
  awaitsThemBody: {
    en: "They see only your name until they approve.",
    pt: "Até a aprovação, só seu nome fica visível.",
    es: "Hasta que la aprueben solo ven tu nombre.",
  },
  end: { en: "End link", pt: "Encerrar vínculo", es: "Terminar vínculo" },
  endTitle: { en: "End this link?", pt: "Encerrar este vínculo?", es: "¿Terminar este vínculo?" },
  endBody: {
    en: "Sharing stops at once and the care file is locked. Tasks, appointments and the nutrition plan are removed.",
    pt: "O compartilhamento para na hora e o prontuário é bloqueado. Tarefas, consultas e o plano alimentar são removidos.",
    es: "Se deja de compartir al instante y la ficha se bloquea. Se eliminan las tareas, las citas y el plan de nutrición.",
  },
});

defineRefusals("professionalLinkRefusals", {
  UNKNOWN_HANDLE: {
    en: "No athlete has this handle.",
    pt: "Nenhum atleta tem esse nome de usuário.",
    es: "Ningún atleta tiene ese nombre de usuario.",
  },
  OWN_LINK: {
    en: "You can't be your own client.",
    pt: "Você não pode ser seu próprio cliente.",
    es: "No puedes ser tu propio cliente.",
  },
  LINK_EXISTS: {
    en: "You already have a link or a request.",
    pt: "Vocês já têm um vínculo ou um pedido.",
    es: "Ya hay un vínculo o una solicitud.",
  },
  RECENTLY_DECLINED: {
    en: "You can ask again a week after being declined.",
    pt: "Você pode pedir de novo uma semana após a recusa.",
    es: "Puedes volver a pedirlo una semana después del rechazo.",
  },
  TOO_MANY_CLIENTS: {
    en: "There is no room for more clients.",
    pt: "Não há vagas para mais clientes.",
    es: "No hay plazas para más clientes.",
  },
  ALREADY_APPLIED: {
    en: "You have already applied.",
    pt: "Você já se candidatou.",
    es: "Ya enviaste tu solicitud.",
  },
  PROFILE_NEEDED: {
    en: "Fill in your professional profile in the Menu first.",
    pt: "Preencha antes seu perfil profissional no Menu.",
    es: "Completa antes tu perfil profesional en el Menú.",
  },
});
