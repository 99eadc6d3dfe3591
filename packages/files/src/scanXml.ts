import { damagedFile } from "@stomp/rules/imports/importError";

// XML libraries build a node for every value of every point, which took most of an import's time and
// a gigabyte for the largest file allowed. This passes over the text once and keeps nothing.

/** Names come without their namespace prefix, since exporters choose their own. */
export type XmlVisitor = {
  open(name: string, attributes: string): void;
  /** `text` is empty for an element that holds others. */
  close(name: string, text: string): void;
};

const SPACE = 32;
const ENTITIES: Record<string, string> = { amp: "&", lt: "<", gt: ">", quot: '"', apos: "'" };
/** An unclosed section takes the rest of the text, so that the rest is searched only once. */
const ESCAPES =
  /<!\[CDATA\[([^]*?)(?:\]\]>|$)|<!--[^]*?(?:-->|$)|&(amp|lt|gt|quot|apos);|&#(\d{1,6}|x[\da-fA-F]{1,5});/g;

/** Visits the root element and everything in it. */
export function scanXml(xml: string, visitor: XmlVisitor): void {
  const openNames: string[] = [];
  let textStart: number | null = null;
  let end = 0;
  do {
    const start = nextTagStart(xml, end);
    end = after(xml, ">", start);

    if (xml[start + 1] === "/") {
      const name = openNames.pop();
      if (!name || !xml.startsWith(name, start + 2))
        throw damagedFile("its XML is not well formed");
      visitor.close(withoutPrefix(name), plainText(xml.slice(textStart ?? start, start)));
      textStart = null;
    } else {
      const isEmpty = xml[end - 2] === "/";
      const name = nameAt(xml, start + 1, end - (isEmpty ? 2 : 1));
      visitor.open(withoutPrefix(name), xml.slice(start + 1 + name.length, end - 1));
      if (isEmpty) visitor.close(withoutPrefix(name), "");
      else openNames.push(name);
      textStart = isEmpty ? null : end;
    }
  } while (openNames.length > 0);
}

/** Makes a reader of one attribute. */
export function attribute(name: string): (attributes: string) => string | undefined {
  const pattern = new RegExp(`\\s${name}\\s*=\\s*["']([^"']*)`);
  return (attributes) => pattern.exec(attributes)?.[1];
}

function nextTagStart(xml: string, from: number): number {
  let start = after(xml, "<", from) - 1;
  while (xml[start + 1] === "!" || xml[start + 1] === "?") {
    start = after(xml, "<", after(xml, endingOf(xml, start), start)) - 1;
  }
  return start;
}

function endingOf(xml: string, start: number): string {
  if (xml.startsWith("<!--", start)) return "-->";
  return xml.startsWith("<![CDATA[", start) ? "]]>" : ">";
}

function after(xml: string, mark: string, from: number): number {
  const index = xml.indexOf(mark, from);
  if (index < 0) throw damagedFile("it ends too early");
  return index + mark.length;
}

function nameAt(xml: string, start: number, limit: number): string {
  let end = start;
  while (end < limit && xml.charCodeAt(end) > SPACE) end++;
  return xml.slice(start, end);
}

function withoutPrefix(name: string): string {
  return name.slice(name.indexOf(":") + 1);
}

function plainText(written: string): string {
  const hasEscapes = written.includes("&") || written.includes("<");
  return (hasEscapes ? written.replace(ESCAPES, unescape) : written).trim();
}

function unescape(_escape: string, literal?: string, entity?: string, codePoint?: string): string {
  if (entity) return ENTITIES[entity]!;
  return codePoint ? String.fromCodePoint(Number(`0${codePoint}`)) : (literal ?? "");
}
