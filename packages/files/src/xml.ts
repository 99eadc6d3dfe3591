import { TrackError } from "@stomp/rules/recording/track";
import { parse, type TNode } from "txml/txml";

export type XmlElement = TNode;

export function parseXml(text: string): XmlElement {
  try {
    const children = parse(text, {
      selfClosingTags: [],
      decodeEntities: true,
      skipXmlDeclaration: true,
    });
    return { tagName: "", attributes: {}, children };
  } catch (error) {
    throw new TrackError("The file is damaged: its XML is not well formed.", { cause: error });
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

export function textOf(element: XmlElement | undefined): string | undefined {
  const text = element?.children[0];
  return typeof text === "string" ? text.trim() : undefined;
}

export function numberOf(element: XmlElement | undefined): number | undefined {
  const value = Number(textOf(element) || NaN);
  return Number.isFinite(value) ? value : undefined;
}

/** GPX and TCX times are UTC, also where the exporter left out the zone. */
export function timeMsOf(element: XmlElement | undefined): number {
  const text = textOf(element) ?? "";
  return Date.parse(/(z|[+-]\d\d:?\d\d)$/i.test(text) ? text : `${text}Z`);
}
