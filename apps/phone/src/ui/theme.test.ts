import { ACCENTS } from "@stomp/contract/account/preferences";
import { createTheme, HIGHLIGHT_OPACITY, type ColourName, type Colours } from "./theme";

/** WCAG's level AA for text of ordinary size. */
const MIN_CONTRAST = 4.5;

const NOT_FOR_TEXT = ["background", "card", "line", "map", "raised", "onAccent"];

function channelOf(colour: string, offset: number): number {
  return parseInt(colour.slice(offset, offset + 2), 16);
}

/** WCAG's relative luminance of #rrggbb. */
function luminanceOf(colour: string): number {
  const linear = (offset: number) => {
    const value = channelOf(colour, offset) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * linear(1) + 0.7152 * linear(3) + 0.0722 * linear(5);
}

function contrastOf(first: string, second: string): number {
  const luminances = [first, second].map(luminanceOf);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function highlightedCard({ accent, card }: Colours): string {
  const channels = [1, 3, 5].map(
    (offset) =>
      channelOf(accent, offset) * HIGHLIGHT_OPACITY +
      channelOf(card, offset) * (1 - HIGHLIGHT_OPACITY),
  );
  return `#${channels.map((value) => Math.round(value).toString(16).padStart(2, "0")).join("")}`;
}

function weakPairs(colours: Colours, inks: ColourName[], grounds: ColourName[]): string[] {
  return inks.flatMap((ink) =>
    grounds
      .filter((ground) => contrastOf(colours[ink], colours[ground]) < MIN_CONTRAST)
      .map((ground) => `${ink} on ${ground}`),
  );
}

test("the measure puts #777777 on white just under the limit", () => {
  expect(contrastOf("#777777", "#ffffff")).toBeCloseTo(4.48);
});

describe.each(["dark", "light"])("in the %s theme", (scheme) => {
  describe.each(ACCENTS)("with the %s accent", (accent) => {
    const { colours } = createTheme({
      isDark: scheme === "dark",
      accent,
      fontScale: 1,
      hasHaptics: false,
    });
    const inks = (Object.keys(colours) as ColourName[]).filter(
      (name) => !NOT_FOR_TEXT.includes(name),
    );

    test("every text colour can be read on screens and cards", () => {
      expect(weakPairs(colours, inks, ["background", "card"])).toEqual([]);
    });

    test("a primary button's label can be read", () => {
      expect(weakPairs(colours, ["onAccent"], ["accent"])).toEqual([]);
    });

    test("buttons and fields on a card can be read", () => {
      expect(weakPairs(colours, ["text", "muted", "danger"], ["line"])).toEqual([]);
    });

    test("the athlete's own line of a ranking can be read, on the podium too", () => {
      const highlighted = { ...colours, card: highlightedCard(colours) };

      expect(weakPairs(highlighted, ["text", "muted", "gold", "orange"], ["card"])).toEqual([]);
    });

    test("a selected segment and whatever lies over a map can be read", () => {
      expect(weakPairs(colours, ["text"], ["raised", "map"])).toEqual([]);
    });
  });
});
