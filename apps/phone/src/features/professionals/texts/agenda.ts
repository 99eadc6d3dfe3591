import { defineRefusals } from "../../../i18n/failureText";
import { defineTexts } from "../../../i18n/texts";

export const agendaTexts = defineTexts("professionalAgenda", {
  agenda: { en: "Agenda", pt: "Consultas", es: "Citas" },
  appointment: { en: "Appointment", pt: "Consulta", es: "Cita" },
  appointmentWith: {
    en: "Appointment with {{name}}",
    pt: "Consulta com {{name}}",
    es: "Cita con {{name}}",
  },
  addAppointment: { en: "Add an appointment", pt: "Marcar consulta", es: "Añadir cita" },
  slot: { en: "Slot", pt: "Horário", es: "Horario" },
  slots_one: { en: "{{count}} slot", pt: "{{count}} horário", es: "{{count}} horario" },
  slots_other: { en: "{{count}} slots", pt: "{{count}} horários", es: "{{count}} horarios" },
  addSlots: { en: "Add slots", pt: "Adicionar horários", es: "Añadir horarios" },
  addSlotsHint: {
    en: "Add slots for clients to book, or assign one.",
    pt: "Abra horários para os clientes ou marque uma consulta.",
    es: "Abre horarios para tus clientes o asigna uno.",
  },
  noSlots: {
    en: "No slots on this day",
    pt: "Nenhum horário neste dia",
    es: "No hay horarios este día",
  },
  tryMarkedDay: {
    en: "Days with open slots are marked.",
    pt: "Os dias com horários livres ficam marcados.",
    es: "Los días con horarios libres aparecen marcados.",
  },
  tryLaterMonth: {
    en: "Nothing is open this month. Try a later one.",
    pt: "Nada livre neste mês. Tente um dos próximos.",
    es: "No hay nada libre este mes. Prueba con uno posterior.",
  },
  open: { en: "Open to booking", pt: "Livre para reserva", es: "Libre para reservar" },
  client: { en: "Client", pt: "Cliente", es: "Cliente" },
  starts: { en: "Starts", pt: "Início", es: "Inicio" },
  length: { en: "Length", pt: "Duração", es: "Duración" },
  minutes: { en: "{{count}} min", pt: "{{count}} min", es: "{{count}} min" },
  inARow: { en: "Slots in a row", pt: "Horários seguidos", es: "Horarios seguidos" },
  place: {
    en: "Place or call link (optional)",
    pt: "Local ou link da chamada (opcional)",
    es: "Lugar o enlace de llamada (opcional)",
  },
  joinCall: { en: "Join the call", pt: "Entrar na chamada", es: "Unirse a la llamada" },
  ownZone: {
    en: "Times are in your own time zone.",
    pt: "Os horários estão no seu fuso.",
    es: "Las horas están en tu zona horaria.",
  },
  bookAppointment: { en: "Book an appointment", pt: "Marcar consulta", es: "Reservar cita" },
  pickTime: { en: "Pick a time", pt: "Escolha um horário", es: "Elige una hora" },
  bookTitle: { en: "Book {{when}}?", pt: "Reservar {{when}}?", es: "¿Reservar {{when}}?" },
  book: { en: "Book", pt: "Reservar", es: "Reservar" },
  move: { en: "Move to another time", pt: "Remarcar", es: "Cambiar de hora" },
  cancel: { en: "Cancel appointment", pt: "Cancelar consulta", es: "Cancelar cita" },
  cancelTitle: {
    en: "Cancel this appointment?",
    pt: "Cancelar esta consulta?",
    es: "¿Cancelar esta cita?",
  },
  deletingCancels: {
    en: "The appointment is cancelled, and your client is told.",
    pt: "A consulta é cancelada, e seu cliente é avisado.",
    es: "La cita se cancela y se avisa a tu cliente.",
  },
  keep: { en: "Keep it", pt: "Manter", es: "Mantener" },
  wasCancelled: {
    en: "This appointment was cancelled",
    pt: "Esta consulta foi cancelada",
    es: "Esta cita se canceló",
  },
});

defineRefusals("professionalAgendaRefusals", {
  DOUBLE_BOOKED: {
    en: "That time overlaps another slot or appointment.",
    pt: "Esse horário coincide com outro horário ou consulta.",
    es: "Esa hora coincide con otro horario o cita.",
  },
  SLOT_TAKEN: {
    en: "This slot has just been booked.",
    pt: "Este horário acabou de ser reservado.",
    es: "Este horario acaba de reservarse.",
  },
  SLOT_IN_THE_PAST: {
    en: "That time has passed.",
    pt: "Esse horário já passou.",
    es: "Esa hora ya pasó.",
  },
});
