/** Tells whether a text holds every typed word, whatever their order, letter case or accents. */
export function matcherOf(typed: string): (text: string) => boolean {
  const words = plainLetters(typed).split(/[\s,]+/);
  return (text) => {
    const plain = plainLetters(text);
    return words.every((word) => plain.includes(word));
  };
}

/** In plain letters. An underscore joins, so that a handle is one word. */
export function wordsOf(text: string): string[] {
  return plainLetters(text).match(/[\p{L}\p{M}\p{N}_]+/gu) ?? [];
}

/** The words by whose beginnings a name is found: "trail_fox" also by "fox". */
export function findableWordsOf(name: string): string[] {
  const words = wordsOf(name).flatMap((word) => [word, ...word.split("_")]);
  return [...new Set(words)].filter(Boolean);
}

export function plainLetters(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}
