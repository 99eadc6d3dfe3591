import { defineTexts } from "../../i18n/texts";

export const verdictTexts = defineTexts("championshipVerdicts", {
  counted: { en: "Counted", pt: "Contou", es: "Contó" },
  outsideWindow: {
    en: "Not wholly between the start and the end",
    pt: "Não ficou toda entre o início e o fim",
    es: "No quedó entera entre el inicio y el fin",
  },
  otherSport: {
    en: "Not a sport of this championship",
    pt: "Não é um esporte deste campeonato",
    es: "No es un deporte de este campeonato",
  },
  manual: {
    en: "Manual entries don't count",
    pt: "Registros manuais não contam",
    es: "Los registros manuales no cuentan",
  },
  uploadedLate: {
    en: "Uploaded over 24 hours after the end",
    pt: "Enviada mais de 24 horas após o fim",
    es: "Subida más de 24 horas después del fin",
  },
  flagged: {
    en: "Flagged: fix it or ask for a review",
    pt: "Sinalizada: corrija ou peça revisão",
    es: "Marcada: corrígela o pide una revisión",
  },
  rejected: {
    en: "Rejected by a moderator",
    pt: "Rejeitada por um moderador",
    es: "Rechazada por un moderador",
  },
});
