import { defineTexts } from "../../../i18n/texts";

export const noticeTexts = defineTexts("professionalNotices", {
  links: {
    en: "Links with professionals",
    pt: "Vínculos com profissionais",
    es: "Vínculos con profesionales",
  },
  pro_requested: {
    en: "Someone asks to be your client",
    pt: "Alguém pediu para ser seu cliente",
    es: "Alguien pide ser tu cliente",
  },
  pro_active: {
    en: "You have a new client",
    pt: "Você tem um novo cliente",
    es: "Tienes un nuevo cliente",
  },
  pro_declined: {
    en: "An invitation was declined",
    pt: "Um convite foi recusado",
    es: "Rechazaron una invitación",
  },
  pro_ended: {
    en: "A client ended a link or request",
    pt: "Um cliente encerrou um vínculo ou pedido",
    es: "Un cliente terminó un vínculo o solicitud",
  },
  client_requested: {
    en: "A professional invites you",
    pt: "Um profissional convidou você",
    es: "Un profesional te invita",
  },
  client_active: {
    en: "A professional approved your request",
    pt: "Um profissional aprovou seu pedido",
    es: "Un profesional aprobó tu solicitud",
  },
  client_declined: {
    en: "A professional declined your request",
    pt: "Um profissional recusou seu pedido",
    es: "Un profesional rechazó tu solicitud",
  },
  client_ended: {
    en: "A professional ended a link or invitation",
    pt: "Um profissional encerrou um vínculo ou convite",
    es: "Un profesional terminó un vínculo o invitación",
  },
  tasks: {
    en: "Tasks from professionals",
    pt: "Tarefas de profissionais",
    es: "Tareas de profesionales",
  },
  newTasks_one: {
    en: "You have a new task",
    pt: "Você tem uma nova tarefa",
    es: "Tienes una tarea nueva",
  },
  newTasks_other: {
    en: "You have {{count}} new tasks",
    pt: "Você tem {{count}} novas tarefas",
    es: "Tienes {{count}} tareas nuevas",
  },
  due: { en: "Due {{when}}", pt: "Prazo: {{when}}", es: "Plazo: {{when}}" },
  appointments: { en: "Appointments", pt: "Consultas", es: "Citas" },
  booked: { en: "Appointment booked", pt: "Consulta marcada", es: "Cita reservada" },
  moved: { en: "Appointment changed", pt: "Consulta alterada", es: "Cita modificada" },
  cancelled: { en: "Appointment cancelled", pt: "Consulta cancelada", es: "Cita cancelada" },
  starts: { en: "For {{when}}", pt: "Para {{when}}", es: "Para el {{when}}" },
  mealPlans: { en: "Nutrition plans", pt: "Planos alimentares", es: "Planes de nutrición" },
  newMealPlan: {
    en: "You have a new nutrition plan",
    pt: "Você tem um novo plano alimentar",
    es: "Tienes un nuevo plan de nutrición",
  },
});
