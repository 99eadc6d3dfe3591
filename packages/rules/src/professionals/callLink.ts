/** A host of plain letters and digits, then an optional port and path. */
const CALL_LINK = /^https:\/\/([a-z\d-]+(?:\.[a-z\d-]+)+)((?::\d+)?(?:[/?#]\S*)?)$/i;
const SURROUNDING_PUNCTUATION = /^[(<]+|[)>.,;!]+$/g;

export type CallLink = { url: string; host: string };

/**
 * The first https address in an appointment's place. Another person typed it, so no other scheme
 * counts, and neither does an address with a user name, which would disguise its host.
 */
export function callLinkIn(place: string): CallLink | null {
  for (const word of place.split(/\s+/)) {
    const [, typedHost, path] = CALL_LINK.exec(word.replace(SURROUNDING_PUNCTUATION, "")) ?? [];
    if (!typedHost) continue;
    // Android finds the app for an address only by a lower-case scheme and host.
    const host = typedHost.toLowerCase();
    return { url: `https://${host}${path}`, host };
  }
  return null;
}
