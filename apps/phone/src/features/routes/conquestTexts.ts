import { defineTexts } from "../../i18n/texts";

export const conquestTexts = defineTexts("conquest", {
  title: { en: "Conquest", pt: "Conquistar", es: "Conquista" },
  distance: { en: "Distance", pt: "Distância", es: "Distancia" },
  pastRoute: {
    en: "Your route of {{day}}",
    pt: "Seu trajeto de {{day}}",
    es: "Tu recorrido del {{day}}",
  },
  capture: {
    en: "{{cells}} to capture",
    pt: "{{cells}} para capturar",
    es: "{{cells}} por capturar",
  },
  save: { en: "{{cells}} to save", pt: "{{cells}} para salvar", es: "{{cells}} por salvar" },
  start: { en: "Start this conquest", pt: "Começar", es: "Empezar" },
  none: {
    en: "Nothing to win at this distance",
    pt: "Nada a ganhar nesta distância",
    es: "Nada que ganar en esta distancia",
  },
  noneBody: {
    en: "No nearby route, and none of your past ones, would win a cell right now. Try another distance, or blaze your own trail.",
    pt: "Nenhuma rota por perto, nem dos seus trajetos antigos, ganharia uma célula agora. Tente outra distância ou abra seu próprio caminho.",
    es: "Ninguna ruta cercana, ni de tus recorridos anteriores, ganaría una celda ahora. Prueba otra distancia o abre tu propio camino.",
  },
});
