import { defineTexts } from "../../../i18n/texts";

export const clientsTexts = defineTexts("clients", {
  clients: { en: "Clients", pt: "Clientes", es: "Clientes" },
  search: { en: "Search clients", pt: "Buscar clientes", es: "Buscar clientes" },
  needAttention_one: { en: "needs attention", pt: "precisa de atenção", es: "necesita atención" },
  needAttention_other: {
    en: "need attention",
    pt: "precisam de atenção",
    es: "necesitan atención",
  },
  inAll: { en: "in all", pt: "no total", es: "en total" },
  overdueTasks_one: {
    en: "{{count}} overdue task",
    pt: "{{count}} tarefa atrasada",
    es: "{{count}} tarea atrasada",
  },
  overdueTasks_other: {
    en: "{{count}} overdue tasks",
    pt: "{{count}} tarefas atrasadas",
    es: "{{count}} tareas atrasadas",
  },
  quiet: {
    en: "Nothing logged for a week",
    pt: "Sem registros há uma semana",
    es: "Una semana sin registros",
  },
  noMatch: {
    en: "No client has that name",
    pt: "Nenhum cliente com esse nome",
    es: "Ningún cliente se llama así",
  },
  noClients: { en: "No clients yet", pt: "Nenhum cliente ainda", es: "Aún no hay clientes" },
  noClientsBody: {
    en: "Invite someone by their handle, or let them find you in the directory.",
    pt: "Convide alguém pelo nome de usuário ou deixe que encontrem você no diretório.",
    es: "Invita a alguien por su nombre de usuario o deja que te encuentren en el directorio.",
  },
  invite: { en: "Invite a client", pt: "Convidar cliente", es: "Invitar a un cliente" },
  invited: { en: "Invitation sent", pt: "Convite enviado", es: "Invitación enviada" },
  handle: { en: "Their handle", pt: "Nome de usuário", es: "Nombre de usuario" },
  handleHint: {
    en: "It is at the top of their Menu. They approve, and choose what to share.",
    pt: "Ele fica no topo do Menu da pessoa, que aprova e escolhe o que compartilhar.",
    es: "Está al principio de su Menú. La persona aprueba y elige qué compartir.",
  },
  requests: { en: "Requests", pt: "Pedidos", es: "Solicitudes" },
  noRequests: {
    en: "No open requests",
    pt: "Nenhum pedido em aberto",
    es: "No hay solicitudes abiertas",
  },
  allClients: { en: "All clients", pt: "Todos os clientes", es: "Todos los clientes" },
  chooseClient: {
    en: "Choose at least one client.",
    pt: "Escolha pelo menos um cliente.",
    es: "Elige al menos un cliente.",
  },
});
