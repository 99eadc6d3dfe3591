import { defineTexts } from "../../../i18n/texts";

export const organiserTexts = defineTexts("championshipOrganiser", {
  managed: { en: "Your championships", pt: "Seus campeonatos", es: "Tus campeonatos" },
  none: {
    en: "Nothing organised yet",
    pt: "Nada organizado ainda",
    es: "Aún no has organizado nada",
  },
  noneBody: {
    en: "Start with a draft. Nobody sees it until you publish it.",
    pt: "Comece com um rascunho. Ninguém o vê até você publicar.",
    es: "Empieza con un borrador. Nadie lo ve hasta que lo publiques.",
  },
  create: { en: "New championship", pt: "Novo campeonato", es: "Nuevo campeonato" },
  manage: { en: "Manage", pt: "Gerenciar", es: "Gestionar" },
  view: {
    en: "See it as athletes do",
    pt: "Ver como os atletas veem",
    es: "Verlo como los atletas",
  },
  checkPhotos: {
    en: "Check the winners' photos",
    pt: "Conferir as fotos dos vencedores",
    es: "Comprobar las fotos de los ganadores",
  },
  checkPhotosDetail: {
    en: "Sends them to the review queue",
    pt: "Envia-as para a fila de revisão",
    es: "Las envía a la cola de revisión",
  },
  reviewEntries_one: {
    en: "Review {{count}} entry",
    pt: "Revisar {{count}} inscrição",
    es: "Revisar {{count}} inscripción",
  },
  reviewEntries_other: {
    en: "Review {{count}} entries",
    pt: "Revisar {{count}} inscrições",
    es: "Revisar {{count}} inscripciones",
  },
  saveDraft: { en: "Save as a draft", pt: "Salvar como rascunho", es: "Guardar como borrador" },
  edit: { en: "Edit the terms", pt: "Editar os termos", es: "Editar las bases" },
  editDetail: {
    en: "They freeze at the first entry",
    pt: "Eles congelam na primeira inscrição",
    es: "Se congelan con la primera inscripción",
  },
  name: { en: "Name", pt: "Nome", es: "Nombre" },
  kind: { en: "Kind", pt: "Tipo", es: "Tipo" },
  badEnd: {
    en: "The end must come after the start, and within a year.",
    pt: "O fim deve vir depois do início, em até um ano.",
    es: "El fin debe ser posterior al inicio, como mucho un año.",
  },
  noSport: {
    en: "Choose at least one sport.",
    pt: "Escolha pelo menos um esporte.",
    es: "Elige al menos un deporte.",
  },
  noTreadmill: {
    en: "A treadmill captures no cells.",
    pt: "A esteira não captura células.",
    es: "La cinta no captura celdas.",
  },
  needsPhoto: { en: "Require a photo", pt: "Exigir foto", es: "Exigir foto" },
  needsPhotoDetail: {
    en: "A result without one is flagged",
    pt: "Um resultado sem foto é sinalizado",
    es: "Un resultado sin foto se marca",
  },
  countedMembers: {
    en: "Members who score for a team",
    pt: "Membros que pontuam por equipe",
    es: "Miembros que puntúan por equipo",
  },
  capacity: { en: "Places", pt: "Vagas", es: "Plazas" },
  feeHint: {
    en: "Leave it empty for a free championship.",
    pt: "Deixe em branco para um campeonato grátis.",
    es: "Déjalo vacío si el campeonato es gratis.",
  },
  prizePlaces: { en: "Winning places", pt: "Posições premiadas", es: "Puestos con premio" },
  rulesHint: {
    en: "Your own conditions. The app explains the scoring.",
    pt: "Suas próprias condições. O app explica a pontuação.",
    es: "Tus propias condiciones. La app explica la puntuación.",
  },
  publish: { en: "Publish", pt: "Publicar", es: "Publicar" },
  publishEffect: {
    en: "Every athlete can then see it and enter.",
    pt: "Todos os atletas poderão vê-lo e se inscrever.",
    es: "Todos los atletas podrán verlo y apuntarse.",
  },
  close: {
    en: "Close and name the winners",
    pt: "Encerrar e anunciar vencedores",
    es: "Cerrar y anunciar ganadores",
  },
  closeEffect: {
    en: "The results freeze, appeals end and every entrant is told.",
    pt: "O resultado congela, os recursos terminam e todos os inscritos são avisados.",
    es: "Los resultados se congelan, terminan las apelaciones y se avisa a todos los inscritos.",
  },
  cancel: { en: "Cancel championship", pt: "Cancelar campeonato", es: "Cancelar campeonato" },
  cancelEffect: {
    en: "Every entrant is told, and every fee is refunded.",
    pt: "Todos os inscritos são avisados e todas as taxas são reembolsadas.",
    es: "Se avisa a todos los inscritos y se reembolsa todo lo pagado.",
  },
  deleteDraft: { en: "Delete draft", pt: "Excluir rascunho", es: "Eliminar borrador" },
  deleteDraftEffect: {
    en: "Its terms are lost.",
    pt: "Os termos serão perdidos.",
    es: "Se perderán sus bases.",
  },
  confirm: { en: "Confirm", pt: "Confirmar", es: "Confirmar" },
  notNow: { en: "Not now", pt: "Agora não", es: "Ahora no" },
  announce: { en: "Announce to entrants", pt: "Avisar os inscritos", es: "Avisar a los inscritos" },
  message: { en: "Message", pt: "Mensagem", es: "Mensaje" },
  messageHint: {
    en: "Every entrant gets it as a notification.",
    pt: "Cada inscrito recebe como notificação.",
    es: "Cada inscrito lo recibe como notificación.",
  },
  export: {
    en: "Export results as CSV",
    pt: "Exportar resultados em CSV",
    es: "Exportar resultados en CSV",
  },
  claims: { en: "Prize claims", pt: "Pedidos de prêmio", es: "Premios reclamados" },
  noClaims: { en: "No claims yet", pt: "Nenhum pedido ainda", es: "Aún no hay solicitudes" },
  noClaimsBody: {
    en: "You are told when a winner claims the prize.",
    pt: "Você é avisado quando um vencedor pede o prêmio.",
    es: "Te avisamos cuando un ganador reclame el premio.",
  },
});
