import { defineTexts } from "../../../i18n/texts";

export const shoeTexts = defineTexts("shoes", {
  title: { en: "Shoes", pt: "Tênis", es: "Zapatillas" },
  add: { en: "Add shoes", pt: "Adicionar tênis", es: "Añadir zapatillas" },
  edit: { en: "Edit shoes", pt: "Editar tênis", es: "Editar zapatillas" },
  none: { en: "None", pt: "Nenhum", es: "Ninguna" },
  empty: { en: "No shoes yet", pt: "Nenhum tênis ainda", es: "Aún no hay zapatillas" },
  emptyBody: {
    en: "Add a pair to count its mileage and see when it is worn out.",
    pt: "Adicione um par para somar a quilometragem e saber quando trocar.",
    es: "Añade un par para sumar su kilometraje y saber cuándo cambiarlo.",
  },
  mileage: {
    en: "{{distance}} of {{limit}}",
    pt: "{{distance}} de {{limit}}",
    es: "{{distance}} de {{limit}}",
  },
  wornOut: { en: "Time to replace them", pt: "Hora de trocar", es: "Toca cambiarlas" },
  default: { en: "Default", pt: "Padrão", es: "Habituales" },
  retired: { en: "Retired", pt: "Aposentado", es: "Retiradas" },
  name: { en: "Name", pt: "Nome", es: "Nombre" },
  earlier: {
    en: "Distance already run",
    pt: "Distância já percorrida",
    es: "Distancia ya recorrida",
  },
  replaceAt: { en: "Replace at", pt: "Trocar com", es: "Cambiar a los" },
  useForRuns: {
    en: "Use for new runs",
    pt: "Usar nas próximas corridas",
    es: "Usar en las próximas carreras",
  },
});
