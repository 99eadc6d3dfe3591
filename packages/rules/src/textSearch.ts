/** Tells whether a text holds every typed word, whatever their order, letter case or accents. */
export function matcherOf(typed: string): (text: string) => boolean {
  const words = plainLetters(typed).split(/[\s,]+/);
  return (text) => {
    const plain = plainLetters(text);
    return words.every((word) => plain.includes(word));
  };
}

export function plainLetters(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}
