import { defineTexts } from "../../../i18n/texts";

export const stageTexts = defineTexts("championshipStage", {
  draft: {
    en: "Only you see it until you publish it.",
    pt: "Só você o vê até publicar.",
    es: "Solo tú lo ves hasta que lo publiques.",
  },
  open: {
    en: "It is published, and athletes can enter.",
    pt: "Está publicado, e os atletas podem se inscrever.",
    es: "Está publicado y los atletas pueden apuntarse.",
  },
  live: {
    en: "Activities count, and athletes can still enter.",
    pt: "As atividades contam, e ainda dá para se inscrever.",
    es: "Las actividades cuentan y aún es posible apuntarse.",
  },
  awaitsUploads: {
    en: "Uploads end {{time}}. Then every entry is checked, and you can close.",
    pt: "Os envios terminam {{time}}. Depois cada inscrição é verificada, e você pode encerrar.",
    es: "Los envíos terminan el {{time}}. Luego se comprueba cada inscripción y podrás cerrar.",
  },
  awaitsFlags: {
    en: "You can close once every flag is decided.",
    pt: "Você pode encerrar quando cada sinalização for decidida.",
    es: "Podrás cerrar cuando se haya decidido cada marca.",
  },
  awaitsOwnFlag: {
    en: "Your own entry is flagged. You can close once another organiser decides it, or you withdraw.",
    pt: "Sua própria inscrição foi sinalizada. Você pode encerrar quando outro organizador decidir, ou se desistir.",
    es: "Tu propia inscripción está marcada. Podrás cerrar cuando la decida otro organizador, o si te retiras.",
  },
  awaitsClosing: {
    en: "No flag is waiting. Close it to make the results final.",
    pt: "Não há sinalização pendente. Encerre para tornar o resultado final.",
    es: "No queda ninguna marca. Ciérralo para que los resultados sean definitivos.",
  },
  closed: {
    en: "The results are final. Winners tell you how their prize can reach them.",
    pt: "O resultado é final. Os vencedores dizem como querem receber o prêmio.",
    es: "Los resultados son definitivos. Los ganadores te dirán cómo hacerles llegar el premio.",
  },
  cancelled: {
    en: "Every entrant was told, and every fee is refunded.",
    pt: "Todos os inscritos foram avisados e todas as taxas são reembolsadas.",
    es: "Se avisó a todos los inscritos y se reembolsa todo lo pagado.",
  },
  ofPlaces: { en: "of {{total}} places", pt: "de {{total}} vagas", es: "de {{total}} plazas" },
  fee: { en: "entry fee", pt: "inscrição", es: "inscripción" },
  flagged_one: { en: "flagged", pt: "sinalizada", es: "marcada" },
  flagged_other: { en: "flagged", pt: "sinalizadas", es: "marcadas" },
});
