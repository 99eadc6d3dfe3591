const UUIDS = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Every UUID that stands anywhere in the text, in lower case. */
export function idsIn(text: string): string[] {
  return text.toLowerCase().match(UUIDS) ?? [];
}
