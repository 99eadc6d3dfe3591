import { defineTexts } from "../../i18n/texts";

export const notificationTexts = defineTexts("notifications", {
  title: { en: "Notifications", pt: "Notificações", es: "Notificaciones" },
  bell_one: {
    en: "Notifications, {{count}} unread",
    pt: "Notificações, {{count}} não lida",
    es: "Notificaciones, {{count}} sin leer",
  },
  bell_other: {
    en: "Notifications, {{count}} unread",
    pt: "Notificações, {{count}} não lidas",
    es: "Notificaciones, {{count}} sin leer",
  },
  unreadCount_one: { en: "{{count}} unread", pt: "{{count}} não lida", es: "{{count}} sin leer" },
  unreadCount_other: {
    en: "{{count}} unread",
    pt: "{{count}} não lidas",
    es: "{{count}} sin leer",
  },
  unread: { en: "Unread", pt: "Não lida", es: "Sin leer" },
  markAllRead: { en: "Mark all as read", pt: "Marcar como lidas", es: "Marcar como leídas" },
  emptyTitle: { en: "Nothing new", pt: "Nada de novo", es: "Nada nuevo" },
  emptyBody: {
    en: "Missions, messages, lost territory and championship news show up here.",
    pt: "Missões, mensagens, território perdido e novidades dos campeonatos aparecem aqui.",
    es: "Aquí aparecen misiones, mensajes, territorio perdido y novedades de campeonatos.",
  },
  settings: {
    en: "Notification settings",
    pt: "Ajustes de notificações",
    es: "Ajustes de notificaciones",
  },
  topic_game: {
    en: "Territory and progress",
    pt: "Território e progresso",
    es: "Territorio y progreso",
  },
  topic_friends: { en: "Friends and groups", pt: "Amigos e grupos", es: "Amigos y grupos" },
  topic_championships: { en: "Championships", pt: "Campeonatos", es: "Campeonatos" },
  topic_professionals: { en: "Professionals", pt: "Profissionais", es: "Profesionales" },
  topic_store: { en: "Store and credits", pt: "Loja e créditos", es: "Tienda y créditos" },
  topic_support: { en: "Support", pt: "Suporte", es: "Soporte" },
  quietHours: { en: "Quiet hours", pt: "Horário de silêncio", es: "Horas de silencio" },
  quietHoursDetail: {
    en: "News waits in the list. Your own reminders still ring.",
    pt: "As novidades esperam na lista. Seus lembretes continuam tocando.",
    es: "Las novedades esperan en la lista. Tus recordatorios siguen sonando.",
  },
  from: { en: "From", pt: "Das", es: "Desde" },
  until: { en: "Until", pt: "Até", es: "Hasta" },
  alertsOff: {
    en: "Alerts are off",
    pt: "Os alertas estão desligados",
    es: "Las alertas están desactivadas",
  },
  alertsOffBody: {
    en: "Turn them on to get reminders, and news while Stomp is open.",
    pt: "Ligue-os para receber lembretes, e novidades com o Stomp aberto.",
    es: "Actívalas para recibir recordatorios, y novedades con Stomp abierto.",
  },
  turnOn: { en: "Turn on alerts", pt: "Ligar alertas", es: "Activar alertas" },
});
