import { defineTexts } from "../../i18n/texts";

export const placeTexts = defineTexts("places", {
  search: { en: "Search for a place", pt: "Buscar um lugar", es: "Buscar un lugar" },
  noMatch: {
    en: "No place matches. Try a street with its town.",
    pt: "Nenhum lugar encontrado. Tente a rua com a cidade.",
    es: "Ningún lugar coincide. Prueba con la calle y la ciudad.",
  },
  credit: {
    en: "© OpenStreetMap contributors",
    pt: "© Colaboradores do OpenStreetMap",
    es: "© Colaboradores de OpenStreetMap",
  },
});
