import { defineTexts } from "../../i18n/texts";

export const teamTexts = defineTexts("teams", {
  title: { en: "Teams", pt: "Equipes", es: "Equipos" },
  ownTeam: { en: "Your team", pt: "Sua equipe", es: "Tu equipo" },
  none: { en: "No team yet", pt: "Sem equipe ainda", es: "Aún no tienes equipo" },
  noneBody: {
    en: "In a team championship, the best members' distances add up.",
    pt: "Em um campeonato por equipes, somam-se as distâncias dos melhores membros.",
    es: "En un campeonato por equipos se suman las distancias de los mejores miembros.",
  },
  create: { en: "Create a team", pt: "Criar uma equipe", es: "Crear un equipo" },
  name: { en: "Team name", pt: "Nome da equipe", es: "Nombre del equipo" },
  nameHint: {
    en: "Everyone sees it in the standings.",
    pt: "Todos o veem na classificação.",
    es: "Todos lo ven en la clasificación.",
  },
  joinWithCode: { en: "I have an invitation", pt: "Tenho um convite", es: "Tengo una invitación" },
  join: { en: "Join the team", pt: "Entrar na equipe", es: "Unirme al equipo" },
  code: { en: "Invitation code", pt: "Código de convite", es: "Código de invitación" },
  codeHint: {
    en: "Any member of the team can send it to you.",
    pt: "Qualquer membro da equipe pode enviá-lo a você.",
    es: "Cualquier miembro del equipo puede enviártelo.",
  },
  invite: { en: "Invite", pt: "Convidar", es: "Invitar" },
  invitation: {
    en: "Join my team {{name}} on Stomp. Open Compete, then Teams, and enter {{code}}",
    pt: "Entre na minha equipe {{name}} no Stomp. Abra Competir, depois Equipes, e digite {{code}}",
    es: "Únete a mi equipo {{name}} en Stomp. Abre Competir, luego Equipos, y escribe {{code}}",
  },
  seeParts: {
    en: "The team's place and each member's part",
    pt: "A posição da equipe e a parte de cada membro",
    es: "El puesto del equipo y la parte de cada miembro",
  },
  findChampionship: {
    en: "Find a team championship",
    pt: "Buscar um campeonato por equipes",
    es: "Buscar un campeonato por equipos",
  },
  members_one: { en: "{{count}} member", pt: "{{count}} membro", es: "{{count}} miembro" },
  members_other: { en: "{{count}} members", pt: "{{count}} membros", es: "{{count}} miembros" },
  captain: { en: "Captain", pt: "Capitão", es: "Capitán" },
  remove: { en: "Remove {{name}}", pt: "Remover {{name}}", es: "Quitar a {{name}}" },
  removeEffect: {
    en: "The team also gets a new invitation code.",
    pt: "A equipe também ganha um novo código de convite.",
    es: "El equipo también recibe un nuevo código de invitación.",
  },
  leave: { en: "Leave the team", pt: "Sair da equipe", es: "Salir del equipo" },
  leaveEffect: {
    en: "Entries that you made for it keep counting for it.",
    pt: "As inscrições que você fez por ela continuam contando para ela.",
    es: "Las inscripciones que hiciste por él siguen contando para él.",
  },
});
