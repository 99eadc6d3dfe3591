import { damagedFile } from "@stomp/rules/imports/importError";
import { checkPointCount } from "@stomp/rules/imports/limits";
import { parse, type TNode } from "txml/txml";

export type XmlElement = TNode;

/** The root element. Its points are counted first, which costs far less than parsing too many. */
export function parseXml(text: string, names: { root: string; point: string }): XmlElement {
  checkPointCount(text.match(new RegExp(`<(?:\\w+:)?${names.point}[\\s>/]`, "g"))?.length ?? 0);
  if (!new RegExp(`</(?:\\w+:)?${names.root}\\s*>`).test(text)) {
    throw damagedFile("it ends too early");
  }
  const root = childOf(parseDocument(text), names.root);
  if (!root) throw damagedFile("its XML is not well formed");
  return root;
}

function parseDocument(text: string): XmlElement {
  try {
    const children = parse(text, {
      selfClosingTags: [],
      decodeEntities: true,
      skipXmlDeclaration: true,
    });
    return { tagName: "", attributes: {}, children };
  } catch {
    throw damagedFile("its XML is not well formed");
  }
}

/** Exporters choose their own namespace prefixes, so elements are matched without them. */
export function localName({ tagName }: XmlElement): string {
  return tagName.slice(tagName.indexOf(":") + 1);
}

export function childrenOf(parent: XmlElement, name?: string): XmlElement[] {
  return parent.children.filter(
    (child): child is XmlElement =>
      typeof child !== "string" && (name === undefined || localName(child) === name),
  );
}

export function childOf(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent && childrenOf(parent, name)[0];
}

export function textOf(element: XmlElement | undefined): string | undefined {
  const text = element?.children[0];
  return typeof text === "string" ? text.trim() : undefined;
}

/** NaN for anything but a number. Some exporters write the decimal comma of their language. */
export function parseNumber(text: string | null | undefined): number {
  return text ? Number(text) || Number(text.replace(",", ".")) : NaN;
}

export function numberOf(element: XmlElement | undefined): number | undefined {
  const value = parseNumber(textOf(element));
  return Number.isFinite(value) ? value : undefined;
}

/** GPX and TCX times are UTC, also where the exporter left out the zone. NaN for no time. */
export function parseTimeMs(text: string | null | undefined): number {
  if (!text) return NaN;
  const zoned = /(z|[+-]\d\d:?\d\d)$/i.test(text) ? text : `${text}Z`;
  // Date.parse would guess at the order of day and month in anything else.
  const atMs = text[4] === "-" ? Date.parse(zoned) : NaN;
  if (Number.isNaN(atMs))
    throw damagedFile("a time in it is not written like 2026-03-02T08:00:00Z");
  return atMs;
}
