import { damagedFile } from "@stomp/rules/imports/importError";
import { checkPointCount } from "@stomp/rules/imports/limits";
import type { Sample } from "@stomp/rules/imports/workout";
import { scanXml } from "./scanXml";

/** Far more than the laps and waypoints of any real file come to. */
const MAX_OUTER_ELEMENTS = 500_000;

/** An element outside the points. The points right inside it are its samples. */
export type XmlElement = {
  name: string;
  attributes: string;
  text: string;
  children: XmlElement[];
  samples: Sample[];
};

export type PointFormat = {
  names: string[];
  start(attributes: string): Sample;
  /** Hears every element inside a point, however deep. */
  read(sample: Sample, name: string, text: string): void;
};

/** The root element. */
export function parseXml(xml: string, points: PointFormat): XmlElement {
  const document = elementOf("", "");
  const open = [document];
  let sample: Sample | null = null;
  let [pointCount, elementCount, depthInPoint] = [0, 0, 0];

  scanXml(xml, {
    open(name, attributes) {
      if (sample) {
        depthInPoint++;
      } else if (points.names.includes(name)) {
        checkPointCount(++pointCount);
        sample = points.start(attributes);
        open.at(-1)!.samples.push(sample);
      } else {
        if (++elementCount > MAX_OUTER_ELEMENTS) throw damagedFile("it has too many parts");
        const element = elementOf(name, attributes);
        open.at(-1)!.children.push(element);
        open.push(element);
      }
    },
    close(name, text) {
      if (!sample) {
        open.pop()!.text = text;
      } else if (depthInPoint > 0) {
        depthInPoint--;
        points.read(sample, name, text);
      } else {
        sample = null;
      }
    },
  });
  return document.children[0] ?? document;
}

function elementOf(name: string, attributes: string): XmlElement {
  return { name, attributes, text: "", children: [], samples: [] };
}

export function childrenOf(parent: XmlElement, name: string): XmlElement[] {
  return parent.children.filter((child) => child.name === name);
}

export function childOf(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find((child) => child.name === name);
}

export function textOf(parent: XmlElement | undefined, name: string): string | null {
  return childOf(parent, name)?.text || null;
}

/** NaN for anything but a number. Some exporters write the decimal comma of their language. */
export function parseNumber(text: string | null | undefined): number {
  return text ? Number(text) || Number(text.replace(",", ".")) : NaN;
}

export function optionalNumber(text: string | null): number | undefined {
  const value = parseNumber(text);
  return Number.isFinite(value) ? value : undefined;
}

/** GPX and TCX times are UTC, also where the exporter left out the zone. NaN for no time. */
export function parseTimeMs(text: string | undefined): number {
  if (!text) return NaN;
  // Date.parse would guess at the order of day and month in anything else.
  const atMs = text[4] === "-" ? Date.parse(withFullZone(text)) : NaN;
  if (Number.isNaN(atMs))
    throw damagedFile("a time in it is not written like 2026-03-02T08:00:00Z");
  return atMs;
}

function withFullZone(time: string): string {
  if (time.endsWith("Z") || /(z|[+-]\d\d:?\d\d)$/.test(time)) return time;
  const hasOffsetInHours = /:[\d.]+ ?[+-]\d\d$/.test(time);
  return hasOffsetInHours ? `${time}:00` : `${time}Z`;
}
