import { defineTexts } from "../../i18n/texts";

export const reviewTexts = defineTexts("reviews", {
  ask: { en: "Ask for a review", pt: "Pedir revisão", es: "Pedir una revisión" },
  askDetail: {
    en: "A moderator can clear the flag",
    pt: "Um moderador pode retirar a sinalização",
    es: "Un moderador puede quitar la marca",
  },
  askHint: {
    en: "Until it is decided, moderators see the whole track, private zones included.",
    pt: "Até a decisão, os moderadores veem o trajeto inteiro, incluindo as zonas privadas.",
    es: "Hasta que se decida, los moderadores ven el recorrido entero, zonas privadas incluidas.",
  },
  plea: { en: "What happened?", pt: "O que aconteceu?", es: "¿Qué pasó?" },
  appeal: { en: "Appeal", pt: "Recorrer", es: "Apelar" },
  appealHint: {
    en: "You can appeal once. Moderators then see the evidence again.",
    pt: "Você pode recorrer uma vez. Os moderadores voltam a ver as provas.",
    es: "Puedes apelar una vez. Los moderadores volverán a ver las pruebas.",
  },
  waiting: {
    en: "Waiting for a moderator",
    pt: "Aguardando um moderador",
    es: "Esperando a un moderador",
  },
  waitingBody: {
    en: "You will be told of the decision.",
    pt: "Você será avisado da decisão.",
    es: "Te avisaremos de la decisión.",
  },
  cleared: {
    en: "Cleared by a moderator",
    pt: "Liberada por um moderador",
    es: "Validada por un moderador",
  },
  note: { en: "The moderator's note", pt: "Nota do moderador", es: "Nota del moderador" },
  queue: { en: "Review queue", pt: "Fila de revisão", es: "Cola de revisión" },
  casesWait: { en: "Cases are waiting", pt: "Há casos à espera", es: "Hay casos en espera" },
  empty: { en: "Nothing to review", pt: "Nada para revisar", es: "Nada que revisar" },
  emptyBody: {
    en: "Flagged entries and activities land here. Your own go to the other moderators.",
    pt: "Inscrições e atividades sinalizadas chegam aqui. As suas vão para os outros moderadores.",
    es: "Aquí llegan las inscripciones y actividades marcadas. Las tuyas van a los demás moderadores.",
  },
  flaggedActivity: { en: "Flagged activity", pt: "Atividade sinalizada", es: "Actividad marcada" },
  appealed: { en: "On appeal", pt: "Em recurso", es: "En apelación" },
  rejectedBefore: { en: "Rejected before", pt: "Rejeitada antes", es: "Rechazada antes" },
  athleteSays: { en: "The athlete says", pt: "O atleta diz", es: "El atleta dice" },
  activities_one: { en: "Activity", pt: "Atividade", es: "Actividad" },
  activities_other: {
    en: "{{count}} activities",
    pt: "{{count}} atividades",
    es: "{{count}} actividades",
  },
  excluded: { en: "points excluded", pt: "pontos excluídos", es: "puntos excluidos" },
  cadence: { en: "steps/min", pt: "passos/min", es: "pasos/min" },
  speed: { en: "Speed", pt: "Velocidade", es: "Velocidad" },
  proof: { en: "Proof", pt: "Prova", es: "Prueba" },
  mustShow: {
    en: "The photo must show {{code}}",
    pt: "A foto deve mostrar {{code}}",
    es: "La foto debe mostrar {{code}}",
  },
  noPhoto: { en: "Sent without a photo", pt: "Enviado sem foto", es: "Enviado sin foto" },
  noteToAthlete: { en: "Note to the athlete", pt: "Nota para o atleta", es: "Nota para el atleta" },
  noteHint: {
    en: "Give your reason. The athlete reads it with the decision.",
    pt: "Diga o motivo. O atleta o lê junto com a decisão.",
    es: "Explica el motivo. El atleta lo lee junto con la decisión.",
  },
  reject: { en: "Reject", pt: "Rejeitar", es: "Rechazar" },
  markValid: { en: "Mark valid", pt: "Validar", es: "Validar" },
});
