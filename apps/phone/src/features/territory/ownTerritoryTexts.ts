import { defineTexts } from "../../i18n/texts";

export const ownTerritoryTexts = defineTexts("ownTerritory", {
  title: { en: "My territory", pt: "Meu território", es: "Mi territorio" },
  open: { en: "Open", pt: "Abrir", es: "Abrir" },
  now: { en: "Now", pt: "Agora", es: "Ahora" },
  lifetime: { en: "Lifetime", pt: "Desde sempre", es: "Desde siempre" },
  cells_one: { en: "{{count}} cell", pt: "{{count}} célula", es: "{{count}} celda" },
  cells_other: { en: "{{count}} cells", pt: "{{count}} células", es: "{{count}} celdas" },
  fading_one: {
    en: "{{count}} fading this week",
    pt: "{{count}} some nesta semana",
    es: "{{count}} se pierde esta semana",
  },
  fading_other: {
    en: "{{count}} fading this week",
    pt: "{{count}} somem nesta semana",
    es: "{{count}} se pierden esta semana",
  },
  held: { en: "cells held", pt: "células suas", es: "celdas tuyas" },
  visited: { en: "cells visited", pt: "células visitadas", es: "celdas visitadas" },
  fadingLabel: { en: "fading this week", pt: "somem nesta semana", es: "en riesgo esta semana" },
  fadingHint: {
    en: "The dashed cells slip away within seven days unless you pass through them again.",
    pt: "As células tracejadas somem em até sete dias se você não passar por elas de novo.",
    es: "Perderás las celdas punteadas en siete días si no vuelves a pasar por ellas.",
  },
  safeHint: {
    en: "Nothing fades in the next seven days. Time to take a new street.",
    pt: "Nada some nos próximos sete dias. Hora de tomar uma rua nova.",
    es: "Nada se desvanece en los próximos siete días. Toca conquistar una calle nueva.",
  },
  lifetimeHint: {
    en: "Every cell you have ever been in. This map never fades, and only you see it.",
    pt: "Todas as células por onde você já passou. Este mapa nunca some, e só você o vê.",
    es: "Todas las celdas por las que has pasado. Este mapa nunca se borra y solo tú lo ves.",
  },
  none: { en: "No cells here yet", pt: "Ainda não há células", es: "Aún no hay celdas" },
  noneBody: {
    en: "Run, walk or ride beyond your private zone to capture the cells you cross.",
    pt: "Corra, caminhe ou pedale além da sua zona privada para capturar as células do caminho.",
    es: "Corre, camina o pedalea más allá de tu zona privada para capturar las celdas que cruces.",
  },
  planConquest: {
    en: "Plan a {{distance}} conquest",
    pt: "Planejar conquista de {{distance}}",
    es: "Planear conquista de {{distance}}",
  },
});
