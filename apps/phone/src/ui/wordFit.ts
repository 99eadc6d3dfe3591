// Yoga lets a text get narrower than its longest word, and the phone then breaks that word. Nothing
// measures a word before it is drawn, so widths are estimated from the number of letters.

/** Of the font size. A little above the average of bold system fonts. */
const LETTER_WIDTH = 0.58;
/** Anything longer is an address or a code, for which no neighbour gives way. */
const MAX_WORD_LETTERS = 15;
const MIN_LINE_LETTERS = 12;

function longestWordLetters(text: string): number {
  return text.split(/\s/).reduce((most, word) => Math.max(most, word.length), 0);
}

export function lineWidth(text: string, fontSize: number): number {
  return text.length * LETTER_WIDTH * fontSize;
}

/** The least width at which a text keeps its words whole and has more than a short one a line. */
export function readableWidth(text: string, fontSize: number): number {
  const longest = longestWordLetters(text);
  const lineLetters = Math.min(text.length, MIN_LINE_LETTERS);
  const letters = longest > MAX_WORD_LETTERS ? lineLetters : Math.max(longest, lineLetters);
  return letters * LETTER_WIDTH * fontSize;
}

type Place = { fontSize: number; minFontSize: number; width: number; maxLines?: number };

/** What to multiply the font size by so that the text fits with its words whole. At most 1. */
export function fittingScale(
  text: string,
  { fontSize, minFontSize, width, maxLines = Infinity }: Place,
): number {
  const letters = Math.max(1, longestWordLetters(text), text.length / maxLines);
  const fittingFontSize = Math.max(minFontSize, width / (letters * LETTER_WIDTH));
  return Math.min(1, fittingFontSize / fontSize);
}
