import { defineTexts } from "../../../i18n/texts";

export const guideTexts = defineTexts("planGuide", {
  tooFast: {
    en: "Too fast. Ease off.",
    pt: "Rápido demais. Segure.",
    es: "Demasiado rápido. Afloja.",
  },
  tooSlow: {
    en: "Too slow. Pick it up.",
    pt: "Devagar demais. Acelere.",
    es: "Demasiado lento. Acelera.",
  },
  complete: { en: "Session complete.", pt: "Treino concluído.", es: "Sesión completada." },
  repeat: {
    en: "{{number}} of {{total}}",
    pt: "{{number}} de {{total}}",
    es: "{{number}} de {{total}}",
  },
  metres: { en: "{{figure}} metres", pt: "{{figure}} metros", es: "{{figure}} metros" },
  km_one: { en: "{{figure}} kilometre", pt: "{{figure}} quilômetro", es: "{{figure}} kilómetro" },
  km_other: {
    en: "{{figure}} kilometres",
    pt: "{{figure}} quilômetros",
    es: "{{figure}} kilómetros",
  },
  mi_one: { en: "{{figure}} mile", pt: "{{figure}} milha", es: "{{figure}} milla" },
  mi_other: { en: "{{figure}} miles", pt: "{{figure}} milhas", es: "{{figure}} millas" },
});
