import { defineTexts } from "../../i18n/texts";

export const territoryTexts = defineTexts("territory", {
  territory: { en: "Territory", pt: "Território", es: "Territorio" },
  cachedCells: {
    en: "Showing saved cells",
    pt: "Mostrando células salvas",
    es: "Mostrando celdas guardadas",
  },
  locate: { en: "Show where I am", pt: "Mostrar onde estou", es: "Mostrar dónde estoy" },
  zoomIn: { en: "Zoom in", pt: "Aproximar", es: "Acercar" },
  zoomOut: { en: "Zoom out", pt: "Afastar", es: "Alejar" },
  tapCell: {
    en: "Tap a cell to see who holds it.",
    pt: "Toque em uma célula para ver o dono.",
    es: "Toca una celda para ver de quién es.",
  },
  tapBlock: {
    en: "Tap the map to come closer.",
    pt: "Toque no mapa para aproximar.",
    es: "Toca el mapa para acercarte.",
  },
  findingYou: { en: "Finding you", pt: "Procurando você", es: "Buscándote" },
  noPlace: {
    en: "See who holds your streets",
    pt: "Veja quem domina suas ruas",
    es: "Mira quién domina tus calles",
  },
  noPlaceBody: {
    en: "The map opens where you are, or where you last recorded.",
    pt: "O mapa abre onde você está ou onde gravou por último.",
    es: "El mapa se abre donde estás o donde grabaste por última vez.",
  },
  heldBy: { en: "Held by {{name}}", pt: "Dominada por {{name}}", es: "En manos de {{name}}" },
  heldByYou: { en: "Held by you", pt: "Dominada por você", es: "En tus manos" },
  contested: { en: "Nobody holds 40%", pt: "Ninguém tem 40%", es: "Nadie tiene el 40%" },
  unclaimed: { en: "Unclaimed", pt: "Sem dono", es: "Sin dueño" },
  unclaimedBody: {
    en: "Pass through once and it's yours.",
    pt: "Passe uma vez e ela é sua.",
    es: "Pasa una vez y será tuya.",
  },
  privateCell: { en: "In your private zone", pt: "Na sua zona privada", es: "En tu zona privada" },
  onlyYou: { en: "Only you see this", pt: "Só você vê isto", es: "Solo tú ves esto" },
  privateBody: {
    en: "Your {{distance}} here count for XP, and compete with nobody.",
    pt: "Seus {{distance}} aqui valem XP e não disputam com ninguém.",
    es: "Tus {{distance}} aquí dan XP y no compiten con nadie.",
  },
  partialDomain: {
    en: "You have partial domain",
    pt: "Você tem domínio parcial",
    es: "Tienes dominio parcial",
  },
  yourShare: {
    en: "Your share is {{share}}.",
    pt: "Sua parte é de {{share}}.",
    es: "Tu parte es del {{share}}.",
  },
  toTake_one: {
    en: "One more pass would take it.",
    pt: "Mais uma passagem e ela é sua.",
    es: "Con una pasada más sería tuya.",
  },
  toTake_other: {
    en: "{{count}} more passes would take it.",
    pt: "Mais {{count}} passagens e ela é sua.",
    es: "Con {{count}} pasadas más sería tuya.",
  },
  fades: {
    en: "It fades over 30 days unless you come back.",
    pt: "Ela some em 30 dias se você não voltar.",
    es: "Se desvanece en 30 días si no vuelves.",
  },
});
