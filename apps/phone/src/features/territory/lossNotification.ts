import { territoryLost } from "@stomp/contract/territory/notifications";
import { cellCentre } from "@stomp/rules/territory/grid";
import FlagOff from "lucide-react-native/icons/flag-off";
import { defineTexts } from "../../i18n/texts";
import { defineNotificationView } from "../../navigation/notificationViews";

const lossTexts = defineTexts("territoryLoss", {
  switch: { en: "Territory lost", pt: "Território perdido", es: "Territorio perdido" },
  taken_one: {
    en: "You lost a cell to a rival",
    pt: "Você perdeu uma célula para um rival",
    es: "Un rival te quitó una celda",
  },
  taken_other: {
    en: "You lost {{count}} cells to rivals",
    pt: "Você perdeu {{count}} células para rivais",
    es: "Tus rivales te quitaron {{count}} celdas",
  },
  faded_one: {
    en: "One of your cells faded",
    pt: "Uma célula sua sumiu",
    es: "Una de tus celdas se desvaneció",
  },
  faded_other: {
    en: "{{count}} of your cells faded",
    pt: "{{count}} células suas sumiram",
    es: "{{count}} de tus celdas se desvanecieron",
  },
  body: {
    en: "See where, and win the ground back.",
    pt: "Veja onde e recupere o terreno.",
    es: "Mira dónde y recupera el terreno.",
  },
});

export const lossNotification = defineNotificationView({
  kind: territoryLost,
  topic: "game",
  icon: FlagOff,
  colour: "orange",
  texts: lossTexts,
  switchText: "switch",
  describe: (t, { params, count }) => ({ title: t(params.cause, { count }), body: t("body") }),
  opens: ({ cellKey }) => ({
    name: "Tabs",
    params: { screen: "Map", params: { centre: cellCentre(cellKey) } },
  }),
});
