import { defineRefusals } from "../../i18n/failureText";
import { defineTexts } from "../../i18n/texts";

export const messageTexts = defineTexts("messages", {
  title: { en: "Messages", pt: "Mensagens", es: "Mensajes" },
  withUnread_one: {
    en: "{{name}}, {{count}} unread",
    pt: "{{name}}, {{count}} não lida",
    es: "{{name}}, {{count}} sin leer",
  },
  withUnread_other: {
    en: "{{name}}, {{count}} unread",
    pt: "{{name}}, {{count}} não lidas",
    es: "{{name}}, {{count}} sin leer",
  },
  newChat: { en: "New message", pt: "Nova mensagem", es: "Nuevo mensaje" },
  messageAthlete: { en: "Send a message", pt: "Enviar mensagem", es: "Enviar un mensaje" },
  groupChat: { en: "Group chat", pt: "Conversa do grupo", es: "Chat del grupo" },
  directMessages: { en: "Direct messages", pt: "Mensagens diretas", es: "Mensajes directos" },
  newMessages_one: {
    en: "{{count}} new message",
    pt: "{{count}} nova mensagem",
    es: "{{count}} mensaje nuevo",
  },
  newMessages_other: {
    en: "{{count}} new messages",
    pt: "{{count}} novas mensagens",
    es: "{{count}} mensajes nuevos",
  },
  noMessages: { en: "No messages yet", pt: "Nenhuma mensagem ainda", es: "Aún no hay mensajes" },
  noChatsBody: {
    en: "Write to a friend to plan your next run. Your groups' chats show here too.",
    pt: "Escreva para um amigo e combine a próxima corrida. As conversas dos seus grupos também aparecem aqui.",
    es: "Escribe a un amigo para planear la próxima carrera. Los chats de tus grupos también salen aquí.",
  },
  write: { en: "Write a message", pt: "Escreva uma mensagem", es: "Escribe un mensaje" },
  sending: { en: "Sending…", pt: "Enviando…", es: "Enviando…" },
  options: { en: "Message options", pt: "Opções da mensagem", es: "Opciones del mensaje" },
  deleteForAll: { en: "Delete for everyone", pt: "Apagar para todos", es: "Eliminar para todos" },
  openProfile: { en: "Open profile", pt: "Abrir perfil", es: "Abrir perfil" },
  openGroup: { en: "Open the group", pt: "Abrir o grupo", es: "Abrir el grupo" },
  cannotSend: {
    en: "{{name}} doesn't take messages from you.",
    pt: "{{name}} não recebe mensagens suas.",
    es: "{{name}} no acepta mensajes tuyos.",
  },
  cannotReceive: {
    en: "Your privacy setting keeps {{name}} from replying.",
    pt: "Seu ajuste de privacidade impede {{name}} de responder.",
    es: "Tu ajuste de privacidad impide que {{name}} responda.",
  },
  changeSetting: { en: "Change it", pt: "Alterar", es: "Cambiarlo" },
  allowedSenders: {
    en: "Who can message you",
    pt: "Quem pode enviar mensagens",
    es: "Quién puede escribirte",
  },
  everyone: { en: "Everyone", pt: "Todos", es: "Todos" },
  everyoneDetail: {
    en: "Except athletes you have blocked",
    pt: "Menos atletas que você bloqueou",
    es: "Salvo los atletas que has bloqueado",
  },
  friends: { en: "Friends", pt: "Amigos", es: "Amigos" },
  friendsDetail: {
    en: "Following you is not enough",
    pt: "Seguir você não basta",
    es: "No basta con seguirte",
  },
  nobody: { en: "Nobody", pt: "Ninguém", es: "Nadie" },
  nobodyDetail: {
    en: "Your groups' chats still reach you",
    pt: "As conversas dos grupos continuam chegando",
    es: "Los chats de tus grupos siguen llegando",
  },
});

defineRefusals("messageRefusals", {
  MESSAGES_NOT_ALLOWED: {
    en: "This athlete doesn't take messages from you.",
    pt: "Essa pessoa não recebe mensagens suas.",
    es: "Esta persona no acepta mensajes tuyos.",
  },
});
