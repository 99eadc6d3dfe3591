import { defineRefusals } from "../../i18n/failureText";
import { defineTexts } from "../../i18n/texts";

export const groupTexts = defineTexts("groups", {
  title: { en: "Groups", pt: "Grupos", es: "Grupos" },
  group: { en: "Group", pt: "Grupo", es: "Grupo" },
  findGroups: { en: "Find groups", pt: "Buscar grupos", es: "Buscar grupos" },
  newGroup: { en: "New group", pt: "Novo grupo", es: "Nuevo grupo" },
  editGroup: { en: "Edit group", pt: "Editar grupo", es: "Editar grupo" },
  emptyTitle: {
    en: "You're in no group yet",
    pt: "Você ainda não tem grupos",
    es: "Aún no estás en ningún grupo",
  },
  emptyBody: {
    en: "Find one or start your own, with posts, chat and a weekly leaderboard.",
    pt: "Encontre um ou crie o seu, com publicações, conversa e placar semanal.",
    es: "Busca uno o crea el tuyo, con publicaciones, chat y clasificación semanal.",
  },
  noneFound: {
    en: "No open group found",
    pt: "Nenhum grupo aberto encontrado",
    es: "No se encontró ningún grupo abierto",
  },
  noneFoundBody: {
    en: "Try another name, or start the group yourself.",
    pt: "Tente outro nome ou crie você o grupo.",
    es: "Prueba otro nombre o crea tú el grupo.",
  },
  name: { en: "Group name", pt: "Nome do grupo", es: "Nombre del grupo" },
  description: { en: "About (optional)", pt: "Sobre (opcional)", es: "Descripción (opcional)" },
  open: { en: "Open", pt: "Aberto", es: "Abierto" },
  closed: { en: "By invitation", pt: "Por convite", es: "Por invitación" },
  openGroup: { en: "Open group", pt: "Grupo aberto", es: "Grupo abierto" },
  openMeaning: {
    en: "Anyone can find it, join and read its posts.",
    pt: "Qualquer pessoa pode encontrar, entrar e ler as publicações.",
    es: "Cualquiera puede encontrarlo, unirse y leer sus publicaciones.",
  },
  closedMeaning: {
    en: "While this is off, only those you invite can see it.",
    pt: "Enquanto estiver desligado, só quem você convidar vê o grupo.",
    es: "Mientras esté desactivado, solo lo ve quien tú invites.",
  },
  memberCount_one: { en: "{{count}} member", pt: "{{count}} membro", es: "{{count}} miembro" },
  memberCount_other: { en: "{{count}} members", pt: "{{count}} membros", es: "{{count}} miembros" },
  members: { en: "Members", pt: "Membros", es: "Miembros" },
  owner: { en: "Owner", pt: "Responsável", es: "Responsable" },
  posts: { en: "Posts", pt: "Publicações", es: "Publicaciones" },
  week: { en: "This week", pt: "Esta semana", es: "Esta semana" },
  events: { en: "Events", pt: "Eventos", es: "Eventos" },
  noPosts: {
    en: "Write the first post",
    pt: "Faça a primeira publicação",
    es: "Escribe la primera publicación",
  },
  sinceMonday: {
    en: "Distance since Monday",
    pt: "Distância desde segunda",
    es: "Distancia desde el lunes",
  },
  sport: { en: "Sport", pt: "Esporte", es: "Deporte" },
  onFoot: { en: "On foot", pt: "A pé", es: "A pie" },
  ride: { en: "Rides", pt: "Pedal", es: "En bici" },
  activityCount_one: {
    en: "{{count}} activity",
    pt: "{{count}} atividade",
    es: "{{count}} actividad",
  },
  activityCount_other: {
    en: "{{count}} activities",
    pt: "{{count}} atividades",
    es: "{{count}} actividades",
  },
  noLeaders: {
    en: "First place is free",
    pt: "O primeiro lugar está livre",
    es: "El primer puesto está libre",
  },
  noLeadersBody: {
    en: "Record an activity this week to take it.",
    pt: "Grave uma atividade nesta semana para ocupá-lo.",
    es: "Graba una actividad esta semana para ocuparlo.",
  },
  join: { en: "Join the group", pt: "Entrar no grupo", es: "Unirme al grupo" },
  youAreInvited: { en: "You're invited", pt: "Você tem um convite", es: "Tienes una invitación" },
  forMembers: { en: "For members", pt: "Para os membros", es: "Para los miembros" },
  leaderboard: {
    en: "A weekly leaderboard",
    pt: "Um placar semanal",
    es: "Una clasificación semanal",
  },
  leaderboardMeaning: {
    en: "Members see each other's distance",
    pt: "Os membros veem a distância de cada um",
    es: "Los miembros ven la distancia de cada uno",
  },
  postsAndChat: {
    en: "Posts and a chat",
    pt: "Publicações e conversa",
    es: "Publicaciones y un chat",
  },
  invite: { en: "Invite", pt: "Convidar", es: "Invitar" },
  inviteName: { en: "Invite {{name}}", pt: "Convidar {{name}}", es: "Invitar a {{name}}" },
  isInvited: { en: "Invitation sent", pt: "Convite enviado", es: "Invitación enviada" },
  isMember: { en: "Already a member", pt: "Já é membro", es: "Ya es miembro" },
  invitations: { en: "Group invitations", pt: "Convites para grupos", es: "Invitaciones a grupos" },
  invitedYou: {
    en: "{{name}} invited you to a group",
    pt: "{{name}} convidou você para um grupo",
    es: "{{name}} te invitó a un grupo",
  },
  decline: { en: "Decline the invitation", pt: "Recusar o convite", es: "Rechazar la invitación" },
  options: { en: "Group options", pt: "Opções do grupo", es: "Opciones del grupo" },
  leave: { en: "Leave group", pt: "Sair do grupo", es: "Salir del grupo" },
  leaveQuestion: { en: "Leave this group?", pt: "Sair deste grupo?", es: "¿Salir de este grupo?" },
  passesOn: {
    en: "It passes to its longest-standing member, or ends if there is none.",
    pt: "Ele passa para o membro mais antigo, ou acaba se não houver nenhum.",
    es: "Pasará al miembro más antiguo, o terminará si no hay ninguno.",
  },
  delete: { en: "Delete group", pt: "Excluir grupo", es: "Eliminar grupo" },
  deleteQuestion: {
    en: "Delete this group?",
    pt: "Excluir este grupo?",
    es: "¿Eliminar este grupo?",
  },
  deleteMeaning: {
    en: "Its posts, chat and events are deleted for everyone.",
    pt: "As publicações, a conversa e os eventos são excluídos para todos.",
    es: "Sus publicaciones, chat y eventos se eliminan para todos.",
  },
  removeName: { en: "Remove {{name}}", pt: "Remover {{name}}", es: "Quitar a {{name}}" },
  removeQuestion: {
    en: "Remove {{name}} from the group?",
    pt: "Remover {{name}} do grupo?",
    es: "¿Quitar a {{name}} del grupo?",
  },
  removeMeaning: {
    en: "They can only come back if you invite them.",
    pt: "A pessoa só volta se você convidar.",
    es: "Solo podrá volver si le invitas.",
  },
  wereRemoved: {
    en: "The owner removed you from this group.",
    pt: "O responsável removeu você deste grupo.",
    es: "El responsable te quitó de este grupo.",
  },
});

defineRefusals("groupRefusals", {
  GROUP_FULL: {
    en: "This group is full.",
    pt: "Este grupo está lotado.",
    es: "Este grupo está completo.",
  },
  ALREADY_IN_GROUP: {
    en: "They are in the group already.",
    pt: "Essa pessoa já está no grupo.",
    es: "Esa persona ya está en el grupo.",
  },
  REMOVED_FROM_GROUP: {
    en: "Only the owner can invite a removed member back.",
    pt: "Só o responsável pode convidar de novo quem foi removido.",
    es: "Solo el responsable puede volver a invitar a quien quitó.",
  },
});
