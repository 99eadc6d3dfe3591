import { defineRefusals } from "../../i18n/failureText";
import { defineTexts } from "../../i18n/texts";

export const eventTexts = defineTexts("events", {
  title: { en: "Events", pt: "Eventos", es: "Eventos" },
  event: { en: "Event", pt: "Evento", es: "Evento" },
  comingUp: { en: "Coming up", pt: "Em breve", es: "Próximamente" },
  newEvent: { en: "New event", pt: "Novo evento", es: "Nuevo evento" },
  editEvent: { en: "Edit event", pt: "Editar evento", es: "Editar evento" },
  emptyTitle: { en: "Nothing is planned", pt: "Nada marcado", es: "No hay nada previsto" },
  emptyBody: {
    en: "Pick a time and a place, and others can say that they are coming.",
    pt: "Escolha hora e lugar, e os outros podem confirmar presença.",
    es: "Elige hora y lugar, y los demás podrán apuntarse.",
  },
  timeIn: { en: "{{time}} in {{city}}", pt: "{{time}} em {{city}}", es: "{{time}} en {{city}}" },
  yourTime: { en: "{{time}} your time", pt: "{{time}} no seu horário", es: "{{time}} en tu hora" },
  going_one: { en: "{{count}} going", pt: "{{count}} confirmado", es: "{{count}} apuntado" },
  going_other: { en: "{{count}} going", pt: "{{count}} confirmados", es: "{{count}} apuntados" },
  youGo: { en: "You're going", pt: "Você vai", es: "Vas a ir" },
  youHost: { en: "You're hosting", pt: "Você organiza", es: "Tú organizas" },
  over: { en: "It's over", pt: "Já terminou", es: "Ya terminó" },
  attend: { en: "I'm going", pt: "Eu vou", es: "Me apunto" },
  leave: { en: "I can't go", pt: "Não posso ir", es: "No puedo ir" },
  attendees: { en: "Going", pt: "Confirmados", es: "Apuntados" },
  nobodyGoing: {
    en: "Nobody is going yet",
    pt: "Ninguém confirmou ainda",
    es: "Aún no se apuntó nadie",
  },
  host: { en: "Host", pt: "Organiza", es: "Organiza" },
  audience: { en: "Open to", pt: "Aberto a", es: "Abierto a" },
  everyone: { en: "Everyone", pt: "Todos", es: "Todos" },
  friends: { en: "Friends", pt: "Amigos", es: "Amigos" },
  group: { en: "Group", pt: "Grupo", es: "Grupo" },
  reminders: { en: "Event reminders", pt: "Lembretes de eventos", es: "Avisos de eventos" },
  noReminder: { en: "Off", pt: "Desligados", es: "Desactivados" },
  quarterBefore: { en: "15 minutes before", pt: "15 minutos antes", es: "15 minutos antes" },
  hourBefore: { en: "1 hour before", pt: "1 hora antes", es: "1 hora antes" },
  dayBefore: { en: "1 day before", pt: "1 dia antes", es: "1 día antes" },
  options: { en: "Event options", pt: "Opções do evento", es: "Opciones del evento" },
  cancel: { en: "Call it off", pt: "Desmarcar evento", es: "Anular evento" },
  cancelQuestion: {
    en: "Call off this event?",
    pt: "Desmarcar este evento?",
    es: "¿Anular este evento?",
  },
  cancelMeaning: {
    en: "Everyone who is going is told.",
    pt: "Quem confirmou recebe um aviso.",
    es: "Se avisará a los apuntados.",
  },
  name: { en: "Name", pt: "Nome", es: "Nombre" },
  date: { en: "Date", pt: "Data", es: "Fecha" },
  start: { en: "Start", pt: "Início", es: "Inicio" },
  timeZone: { en: "Time zone", pt: "Fuso horário", es: "Zona horaria" },
  findPlace: {
    en: "Find the place on the map",
    pt: "Buscar o lugar no mapa",
    es: "Buscar el lugar en el mapa",
  },
  pinned: { en: "Pinned on the map", pt: "Marcado no mapa", es: "Marcado en el mapa" },
  place: { en: "Meeting point", pt: "Ponto de encontro", es: "Punto de encuentro" },
  description: { en: "Details (optional)", pt: "Detalhes (opcional)", es: "Detalles (opcional)" },
  descriptionHint: {
    en: "Distance, pace, what to bring",
    pt: "Distância, ritmo, o que levar",
    es: "Distancia, ritmo, qué llevar",
  },
  changes: { en: "Changes to events", pt: "Mudanças em eventos", es: "Cambios en eventos" },
  hasMoved: {
    en: "The time or place has changed.",
    pt: "A hora ou o lugar mudou.",
    es: "Ha cambiado la hora o el lugar.",
  },
  wasCancelled: {
    en: "This event was called off.",
    pt: "Este evento foi desmarcado.",
    es: "Este evento se ha anulado.",
  },
});

defineRefusals("eventRefusals", {
  EVENT_IN_PAST: {
    en: "That time has passed. Pick a later one.",
    pt: "Esse horário já passou. Escolha outro.",
    es: "Esa hora ya pasó. Elige otra.",
  },
  EVENT_OVER: {
    en: "This event is over.",
    pt: "Este evento já terminou.",
    es: "Este evento ya terminó.",
  },
  EVENT_FULL: {
    en: "This event is full.",
    pt: "Este evento está lotado.",
    es: "Este evento está completo.",
  },
});
