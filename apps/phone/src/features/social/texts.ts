import { defineRefusals } from "../../i18n/failureText";
import { defineTexts } from "../../i18n/texts";

export const socialTexts = defineTexts("social", {
  gateTitle: { en: "Run with others", pt: "Corra com companhia", es: "Corre en compañía" },
  gateBody: {
    en: "Until you switch this on, nobody can find, follow or message you.",
    pt: "Até você ativar, ninguém pode encontrar, seguir ou escrever para você.",
    es: "Hasta que lo actives, nadie puede encontrarte, seguirte ni escribirte.",
  },
  gateFeed: {
    en: "Share runs and cheer your friends",
    pt: "Compartilhe corridas e incentive amigos",
    es: "Comparte carreras y anima a tus amigos",
  },
  gateGroups: {
    en: "Join groups and meet at events",
    pt: "Entre em grupos e vá a eventos",
    es: "Únete a grupos y queda en eventos",
  },
  gatePrivacy: {
    en: "You choose who sees each post",
    pt: "Você escolhe quem vê cada publicação",
    es: "Tú eliges quién ve cada publicación",
  },
  optIn: {
    en: "Switch on social features",
    pt: "Ativar recursos sociais",
    es: "Activar funciones sociales",
  },
  findAthletes: { en: "Find athletes", pt: "Buscar atletas", es: "Buscar atletas" },
  searchField: { en: "Name or handle", pt: "Nome ou usuário", es: "Nombre o usuario" },
  searchHint: {
    en: "Search by name or handle. Only athletes who switched on social features can be found.",
    pt: "Busque por nome ou usuário. Só aparece quem ativou os recursos sociais.",
    es: "Busca por nombre o usuario. Solo aparece quien activó las funciones sociales.",
  },
  suggestions: { en: "New on Stomp", pt: "Novos no Stomp", es: "Nuevos en Stomp" },
  nobodyFound: { en: "Nobody found", pt: "Ninguém encontrado", es: "No se encontró a nadie" },
  nobodyYet: { en: "Nobody here yet", pt: "Ninguém por aqui ainda", es: "Aún no hay nadie" },
  people: { en: "People", pt: "Pessoas", es: "Personas" },
  friends: { en: "Friends", pt: "Amigos", es: "Amigos" },
  followers: { en: "Followers", pt: "Seguidores", es: "Seguidores" },
  following: { en: "Following", pt: "Seguindo", es: "Siguiendo" },
  requests: { en: "Requests", pt: "Pedidos", es: "Solicitudes" },
  waiting_one: {
    en: "{{count}} request is waiting",
    pt: "{{count}} pedido aguarda resposta",
    es: "{{count}} solicitud pendiente",
  },
  waiting_other: {
    en: "{{count}} requests are waiting",
    pt: "{{count}} pedidos aguardam resposta",
    es: "{{count}} solicitudes pendientes",
  },
  noRequests: { en: "No requests", pt: "Nenhum pedido", es: "Sin solicitudes" },
  noRequestsBody: {
    en: "Athletes who ask to follow you or be your friend appear here.",
    pt: "Quem pedir para seguir você ou ser seu amigo aparece aqui.",
    es: "Quien pida seguirte o ser tu amigo aparecerá aquí.",
  },
  friendRequest: { en: "Wants to be friends", pt: "Quer sua amizade", es: "Quiere tu amistad" },
  followRequest: { en: "Wants to follow you", pt: "Quer seguir você", es: "Quiere seguirte" },
  accept: { en: "Accept", pt: "Aceitar", es: "Aceptar" },
  decline: { en: "Decline", pt: "Recusar", es: "Rechazar" },
  profile: { en: "Profile", pt: "Perfil", es: "Perfil" },
  ownProfile: { en: "Your profile", pt: "Seu perfil", es: "Tu perfil" },
  editProfile: { en: "Edit profile", pt: "Editar perfil", es: "Editar perfil" },
  addName: {
    en: "Add your name and a photo",
    pt: "Coloque seu nome e uma foto",
    es: "Añade tu nombre y una foto",
  },
  addNameDetail: {
    en: "Until then, friends find you only as @{{handle}}",
    pt: "Até lá, os amigos só encontram você como @{{handle}}",
    es: "Hasta entonces, tus amigos solo te encuentran como @{{handle}}",
  },
  level: { en: "LEVEL {{level}}", pt: "NÍVEL {{level}}", es: "NIVEL {{level}}" },
  followsYou: { en: "Follows you", pt: "Segue você", es: "Te sigue" },
  follow: { en: "Follow", pt: "Seguir", es: "Seguir" },
  requested: { en: "Asked to follow", pt: "Pediu para seguir", es: "Pediste seguirle" },
  unfollow: { en: "Unfollow", pt: "Deixar de seguir", es: "Dejar de seguir" },
  unfollowQuestion: {
    en: "Stop following {{name}}?",
    pt: "Deixar de seguir {{name}}?",
    es: "¿Dejar de seguir a {{name}}?",
  },
  addFriend: { en: "Add friend", pt: "Pedir amizade", es: "Pedir amistad" },
  requestSent: { en: "Asked to be friends", pt: "Pediu amizade", es: "Pediste su amistad" },
  unfriendQuestion: {
    en: "Remove {{name}} from your friends?",
    pt: "Remover {{name}} dos seus amigos?",
    es: "¿Quitar a {{name}} de tus amigos?",
  },
  withdraw: { en: "Withdraw", pt: "Retirar", es: "Retirar" },
  withdrawQuestion: {
    en: "Withdraw your request?",
    pt: "Retirar seu pedido?",
    es: "¿Retirar tu solicitud?",
  },
  openPhoto: {
    en: "Open photo {{number}} of {{total}}",
    pt: "Abrir foto {{number}} de {{total}}",
    es: "Abrir foto {{number}} de {{total}}",
  },
});

defineRefusals("socialRefusals", {
  SOCIAL_OFF: {
    en: "Switch on social features in the Social tab first.",
    pt: "Ative antes os recursos sociais na aba Social.",
    es: "Activa antes las funciones sociales en la pestaña Social.",
  },
  TOO_MANY_TIES: {
    en: "You can have 2,000 follows and friends. Remove some first.",
    pt: "O limite é de 2.000 amigos e pessoas seguidas. Remova alguns antes.",
    es: "El límite es de 2000 amigos y personas seguidas. Quita algunos antes.",
  },
});
