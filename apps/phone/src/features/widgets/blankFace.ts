import type { WidgetFace } from "../../device/watch";
import type { Wording } from "../../i18n/wording";
import { LINKS } from "./links";
import { widgetTexts } from "./texts";

export function blankFace({ language }: Pick<Wording, "language">): WidgetFace {
  const footer = widgetTexts[language]("openApp");
  return {
    url: LINKS.today,
    title: "Stomp",
    figure: "",
    caption: "",
    footer,
    gauges: [],
    grid: [],
  };
}
