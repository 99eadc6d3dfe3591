import { defineTexts } from "../../i18n/texts";

export const weightLossTexts = defineTexts("championshipWeightLoss", {
  aboutYou: { en: "Before you join", pt: "Antes de participar", es: "Antes de apuntarte" },
  eligibility: {
    en: "This championship is for adults with a BMI of at least 18.5. Of these answers, only your height is kept.",
    pt: "Este campeonato é para adultos com IMC de pelo menos 18,5. Destas respostas, só a altura é guardada.",
    es: "Este campeonato es para adultos con un IMC de al menos 18,5. De estas respuestas solo se guarda tu altura.",
  },
  birthDay: { en: "Date of birth", pt: "Data de nascimento", es: "Fecha de nacimiento" },
  height: { en: "Height", pt: "Altura", es: "Altura" },
  weight: { en: "Weight", pt: "Peso", es: "Peso" },
  codeSteps: {
    en: "Write this code on paper, and photograph it beside the reading of your scale.",
    pt: "Escreva este código em um papel e fotografe-o ao lado do visor da balança.",
    es: "Escribe este código en un papel y fotografíalo junto a la lectura de tu báscula.",
  },
  codeUntil: {
    en: "Valid until {{time}}",
    pt: "Válido até {{time}}",
    es: "Válido hasta las {{time}}",
  },
  correction: {
    en: "Replaces any weigh-in of the last 12 hours.",
    pt: "Substitui qualquer pesagem das últimas 12 horas.",
    es: "Sustituye cualquier pesaje de las últimas 12 horas.",
  },
});
