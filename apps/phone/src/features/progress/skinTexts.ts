import { defineTexts } from "../../i18n/texts";

export const skinTexts = defineTexts("skins", {
  title: { en: "Skins", pt: "Visuais", es: "Aspectos" },
  intro: {
    en: "A skin colours your territory. Others see it only if you show your name.",
    pt: "O visual colore seu território. Os outros só o veem se você mostrar seu nome.",
    es: "El aspecto da color a tu territorio. Los demás solo lo ven si muestras tu nombre.",
  },
  worn: { en: "In use", pt: "Em uso", es: "En uso" },
  wear: { en: "Tap to use", pt: "Toque para usar", es: "Toca para usar" },
  lockedUntil: { en: "Level {{level}}", pt: "Nível {{level}}", es: "Nivel {{level}}" },
  classic: { en: "Classic", pt: "Clássico", es: "Clásico" },
  ember: { en: "Ember", pt: "Brasa", es: "Brasa" },
  ocean: { en: "Ocean", pt: "Oceano", es: "Océano" },
  orchid: { en: "Orchid", pt: "Orquídea", es: "Orquídea" },
  chalk: { en: "Chalk", pt: "Giz", es: "Tiza" },
  lagoon: { en: "Lagoon", pt: "Lagoa", es: "Laguna" },
  sunset: { en: "Sunset", pt: "Pôr do sol", es: "Atardecer" },
  neon: { en: "Neon", pt: "Neon", es: "Neón" },
  aurora: { en: "Aurora", pt: "Aurora", es: "Aurora" },
  gold: { en: "Gold", pt: "Ouro", es: "Oro" },
});
