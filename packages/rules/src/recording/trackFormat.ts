import { deflateSync, Inflate } from "fflate";
import Pbf from "pbf";
import { checkFixCount, TRACK_EVENT_KINDS, TrackError } from "./track";
import type { Fix, Track, TrackEvent } from "./track";

// The layout is described in docs/track-format.md.
const FORMAT_VERSION = 1;
const MAX_UNPACKED_BYTES = 24 * 1024 * 1024;
const INFLATE_STEP_BYTES = 16 * 1024;

/** Stored integers per unit of each column. */
const PER_DEGREE = 1e7;
const PER_METRE = 10;
const PER_METRE_A_SECOND = 100;
const WHOLE = 1;

type Column = (number | undefined)[];

export function encodeTrack({ startAtMs, endAtMs, autoPause, events, fixes }: Track): Uint8Array {
  const writer = new Pbf();
  const write = <Row>(rows: Row[], scale: number, valueOf: (row: Row) => number | undefined) =>
    writeColumn(writer, rows.map(valueOf), scale);

  writeColumn(writer, [startAtMs, endAtMs], WHOLE);
  writer.writeBoolean(autoPause);
  write(events, WHOLE, (event) => event.atMs);
  write(events, WHOLE, (event) => TRACK_EVENT_KINDS.indexOf(event.kind));
  write(fixes, WHOLE, (fix) => fix.atMs);
  write(fixes, PER_DEGREE, (fix) => fix.lat);
  write(fixes, PER_DEGREE, (fix) => fix.lon);
  write(fixes, PER_METRE, (fix) => fix.accuracyM);
  write(fixes, PER_METRE_A_SECOND, (fix) => fix.speedMps);
  write(fixes, PER_METRE, (fix) => fix.altitudeM);
  write(fixes, WHOLE, (fix) => fix.heartRateBpm);
  write(fixes, WHOLE, (fix) => fix.steps);
  write(fixes, WHOLE, (fix) => (fix.mocked ? 1 : undefined));
  write(fixes, PER_METRE, (fix) => fix.measuredM);

  return joinBytes([Uint8Array.of(FORMAT_VERSION), deflateSync(writer.finish())]);
}

export function decodeTrack(bytes: Uint8Array): Track {
  if (bytes[0] !== FORMAT_VERSION) throw new TrackError("The track's format is not known.");
  try {
    return readTrack(new Pbf(inflate(bytes.subarray(1))));
  } catch (error) {
    throw error instanceof TrackError
      ? error
      : new TrackError("The track is damaged.", { cause: error });
  }
}

/** The fix as it will be stored, so that the live totals equal the saved ones. */
export function roundFix(fix: Fix): Fix {
  const round = (value: number | undefined, scale: number) =>
    value === undefined ? undefined : Math.round(value * scale) / scale;
  return {
    atMs: Math.round(fix.atMs),
    lat: round(fix.lat, PER_DEGREE),
    lon: round(fix.lon, PER_DEGREE),
    accuracyM: round(fix.accuracyM, PER_METRE),
    speedMps: round(fix.speedMps, PER_METRE_A_SECOND),
    altitudeM: round(fix.altitudeM, PER_METRE),
    heartRateBpm: round(fix.heartRateBpm, WHOLE),
    steps: round(fix.steps, WHOLE),
    mocked: fix.mocked || undefined,
    measuredM: round(fix.measuredM, PER_METRE),
  };
}

function readTrack(reader: Pbf): Track {
  const [startAtMs, endAtMs] = readColumn(reader, WHOLE);
  const autoPause = reader.readBoolean();
  const events = readEvents(reader);
  const fixes = readFixes(reader);
  if (reader.pos !== reader.length) throw new Error("The columns do not fill the track.");
  return { startAtMs: required(startAtMs), endAtMs: required(endAtMs), autoPause, events, fixes };
}

function readEvents(reader: Pbf): TrackEvent[] {
  const times = readColumn(reader, WHOLE);
  const kinds = readColumn(reader, WHOLE);
  return times.map((atMs, index) => ({
    atMs: required(atMs),
    kind: required(TRACK_EVENT_KINDS[required(kinds[index])]),
  }));
}

function readFixes(reader: Pbf): Fix[] {
  const times = readColumn(reader, WHOLE);
  const latitudes = readColumn(reader, PER_DEGREE);
  const longitudes = readColumn(reader, PER_DEGREE);
  const accuracies = readColumn(reader, PER_METRE);
  const speeds = readColumn(reader, PER_METRE_A_SECOND);
  const altitudes = readColumn(reader, PER_METRE);
  const heartRates = readColumn(reader, WHOLE);
  const steps = readColumn(reader, WHOLE);
  const mocked = readColumn(reader, WHOLE);
  const measured = readColumn(reader, PER_METRE);
  return times.map((atMs, index) => ({
    atMs: required(atMs),
    lat: latitudes[index],
    lon: longitudes[index],
    accuracyM: accuracies[index],
    speedMps: speeds[index],
    altitudeM: altitudes[index],
    heartRateBpm: heartRates[index],
    steps: steps[index],
    mocked: mocked[index] === 1 || undefined,
    measuredM: measured[index],
  }));
}

/** Each value is its difference from the last. Zero means absent, so 0, 1, 2 … are stored as 1, 2, 3 … */
function writeColumn(writer: Pbf, column: Column, scale: number): void {
  const values = column.some((value) => value !== undefined) ? column : [];
  writer.writeVarint(values.length);
  let previous = 0;
  for (const value of values) {
    if (value === undefined) {
      writer.writeSVarint(0);
      continue;
    }
    const difference = Math.round(value * scale) - previous;
    writer.writeSVarint(difference >= 0 ? difference + 1 : difference);
    previous += difference;
  }
}

function readColumn(reader: Pbf, scale: number): Column {
  const count = reader.readVarint();
  checkFixCount(count);
  const column: Column = new Array(count);
  let previous = 0;
  for (let index = 0; index < count; index++) {
    const stored = signedOf(reader.readVarint());
    previous += stored > 0 ? stored - 1 : stored;
    column[index] = stored === 0 ? undefined : previous / scale;
  }
  return column;
}

/** What `readSVarint` does, without its slow remainder of a float. */
function signedOf(zigzag: number): number {
  return zigzag & 1 ? (zigzag + 1) / -2 : zigzag / 2;
}

/** Unpacks a little at a time, so that a small upload cannot swell to fill the memory. */
function inflate(packed: Uint8Array): Uint8Array {
  const parts: Uint8Array[] = [];
  let unpackedBytes = 0;
  const stream = new Inflate((part) => {
    unpackedBytes += part.length;
    if (unpackedBytes > MAX_UNPACKED_BYTES)
      throw new TrackError("A track can unpack to at most 24 MB.");
    parts.push(part);
  });
  for (let start = 0; start < packed.length; start += INFLATE_STEP_BYTES) {
    const end = start + INFLATE_STEP_BYTES;
    stream.push(packed.subarray(start, end), end >= packed.length);
  }
  return joinBytes(parts);
}

function joinBytes(parts: Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}

function required<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new Error("A required value is absent.");
  return value;
}
