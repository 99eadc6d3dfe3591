import { defineRefusals } from "../../i18n/failureText";
import { defineTexts } from "../../i18n/texts";

export const zoneTexts = defineTexts("privateZones", {
  title: { en: "Private zones", pt: "Zonas privadas", es: "Zonas privadas" },
  limits: {
    en: "Zones hide where you start and stop. Someone who studies many of your runs can still find your street.",
    pt: "As zonas escondem onde você começa e termina. Quem estudar muitas corridas suas ainda pode achar sua rua.",
    es: "Las zonas ocultan dónde empiezas y terminas. Quien estudie muchas de tus carreras aún puede dar con tu calle.",
  },
  empty: { en: "No zones yet", pt: "Ainda sem zonas", es: "Aún no hay zonas" },
  emptyBody: {
    en: "One appears around each new start and finish. You can also hide a place now.",
    pt: "Uma surge em volta de cada nova partida e chegada. Você também pode ocultar um lugar agora.",
    es: "Aparece una alrededor de cada nueva salida y llegada. También puedes ocultar un lugar ahora.",
  },
  zone: { en: "Zone {{number}}", pt: "Zona {{number}}", es: "Zona {{number}}" },
  show: {
    en: "Show zone {{number}} on the map",
    pt: "Mostrar a zona {{number}} no mapa",
    es: "Mostrar la zona {{number}} en el mapa",
  },
  used_one: {
    en: "{{count}} recent activity starts or ends here",
    pt: "{{count}} atividade recente começa ou termina aqui",
    es: "{{count}} actividad reciente empieza o termina aquí",
  },
  used_other: {
    en: "{{count}} recent activities start or end here",
    pt: "{{count}} atividades recentes começam ou terminam aqui",
    es: "{{count}} actividades recientes empiezan o terminan aquí",
  },
  unused: {
    en: "No recent start or finish",
    pt: "Sem partida ou chegada recente",
    es: "Sin salidas ni llegadas recientes",
  },
  switchOff: { en: "Switch off", pt: "Desligar", es: "Desactivar" },
  switchOffQuestion: {
    en: "Switch this zone off?",
    pt: "Desligar esta zona?",
    es: "¿Desactivar esta zona?",
  },
  switchOffWarning: {
    en: "Your cells there will compete for territory, and others may see where you start and stop, also in earlier activities.",
    pt: "Suas células ali passam a disputar território, e outros poderão ver onde você começa e termina, também em atividades anteriores.",
    es: "Tus celdas de allí competirán por territorio y otros podrán ver dónde empiezas y terminas, también en actividades anteriores.",
  },
  add: { en: "Add a zone", pt: "Adicionar zona", es: "Añadir una zona" },
  aim: {
    en: "Move the map until the cross is on the place. The zone is set off-centre at random, so its outline doesn't point at it.",
    pt: "Mova o mapa até a mira ficar sobre o lugar. A zona é deslocada ao acaso, para o contorno não apontar para ele.",
    es: "Mueve el mapa hasta que la cruz quede sobre el lugar. La zona se descentra al azar para que su contorno no lo señale.",
  },
  hide: { en: "Hide this place", pt: "Ocultar este lugar", es: "Ocultar este lugar" },
  hidden: { en: "Already hidden", pt: "Já está oculto", es: "Ya está oculto" },
  zoomIn: {
    en: "Zoom in to choose a place",
    pt: "Aproxime para escolher o lugar",
    es: "Acércate para elegir el lugar",
  },
});

defineRefusals("zoneRefusals", {
  TOO_MANY_ZONES: {
    en: "You have 500 zones, so no more can be added by hand.",
    pt: "Você tem 500 zonas, então não dá para adicionar mais à mão.",
    es: "Tienes 500 zonas, así que no puedes añadir más a mano.",
  },
});
