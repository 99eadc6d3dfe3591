import type { Fix, Track } from "@stomp/rules/recording/track";
import { FitBaseType, FitEncoder, type FitEncoderField } from "fit-file-parser/encoder";
import { getFitSportId, getFitSubSportId } from "fit-file-parser/profile";

// Files as watches write them, for tests and benchmarks.

export const CADENCE_RPM = 85;

type Leg = { track: Track; sport?: string; subSport?: string; statedM?: number };
type FitOptions = { fileType?: number; utcOffsetS?: number };

const fieldOf =
  (size: number, baseType: FitBaseType) =>
  (number: number, value: number): FitEncoderField => ({
    number,
    size,
    baseType,
    value: Math.round(value),
  });
const choice = fieldOf(1, FitBaseType.Enum);
const byte = fieldOf(1, FitBaseType.Uint8);
const unsigned = fieldOf(4, FitBaseType.Uint32);
const signed = fieldOf(4, FitBaseType.Sint32);
const time = (number: number, atMs: number) =>
  unsigned(number, FitEncoder.toFitTimestamp(new Date(atMs)));
const timestamp = (atMs: number) => time(253, atMs);

export function fitOf(legs: Leg[], { fileType = 4, utcOffsetS = 0 }: FitOptions = {}): Uint8Array {
  const encoder = new FitEncoder().writeMessage(0, [choice(0, fileType)]);
  for (const { track, sport = "running", subSport = "generic", statedM = 0 } of legs) {
    for (const fix of track.fixes) encoder.writeMessage(20, recordOf(fix));
    for (const { kind, atMs } of track.events) {
      encoder.writeMessage(21, [
        timestamp(atMs),
        choice(0, 0),
        choice(1, kind === "pause" ? 4 : 0),
      ]);
    }
    encoder.writeMessage(18, [
      timestamp(track.endAtMs),
      time(2, track.startAtMs),
      choice(5, getFitSportId(sport)!),
      choice(6, getFitSubSportId(subSport)!),
      unsigned(7, track.endAtMs - track.startAtMs),
      unsigned(9, statedM * 100),
    ]);
    encoder.writeMessage(34, [
      timestamp(track.endAtMs),
      time(5, track.endAtMs + utcOffsetS * 1000),
    ]);
  }
  return encoder.close();
}

/** The file with its messages changed, and a length and checksum that fit them. */
export function fitWithMessages(
  fit: Uint8Array,
  change: (messages: Uint8Array) => Uint8Array,
): Uint8Array {
  const header = fit.subarray(0, fit[0]);
  const messages = change(fit.subarray(header.length, -2));
  const file = Buffer.concat([header, messages, Buffer.alloc(2)]);
  file.writeUInt32LE(messages.length, 4);
  file.writeUInt16LE(FitEncoder.calculateCRC(file.subarray(0, -2)), file.length - 2);
  return file;
}

function recordOf({
  atMs,
  lat,
  lon,
  altitudeM = 0,
  heartRateBpm = 150,
  measuredM,
}: Fix): FitEncoderField[] {
  const semicircles = (degrees: number) => (degrees * 2 ** 31) / 180;
  return [
    timestamp(atMs),
    byte(3, heartRateBpm),
    byte(4, CADENCE_RPM),
    unsigned(78, (altitudeM + 500) * 5),
    ...(lat === undefined || lon === undefined
      ? []
      : [signed(0, semicircles(lat)), signed(1, semicircles(lon))]),
    ...(measuredM === undefined ? [] : [unsigned(5, measuredM * 100)]),
  ];
}

/** Each list of fixes becomes a track of the one lap. */
export function tcxOf(tracks: Fix[][], { sport = "Running", statedM = 0 } = {}): string {
  const start = new Date(tracks[0]![0]!.atMs).toISOString();
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2" xmlns:ns3="http://www.garmin.com/xmlschemas/ActivityExtension/v2">
<Activities><Activity Sport="${sport}"><Id>${start}</Id><Lap StartTime="${start}">
<DistanceMeters>${statedM}</DistanceMeters>
${tracks.map((fixes) => `<Track>\n${fixes.map(trackpointOf).join("\n")}\n</Track>`).join("\n")}
</Lap></Activity></Activities>
</TrainingCenterDatabase>
`;
}

function trackpointOf({ atMs, lat, lon, altitudeM, heartRateBpm = 150, measuredM }: Fix): string {
  const tag = (name: string, content?: string | number) =>
    content === undefined ? "" : `<${name}>${content}</${name}>`;
  const values = [
    tag("Time", new Date(atMs).toISOString()),
    tag(
      "Position",
      tag("LatitudeDegrees", lat?.toFixed(7)) + tag("LongitudeDegrees", lon?.toFixed(7)),
    ),
    tag("AltitudeMeters", altitudeM?.toFixed(1)),
    tag("DistanceMeters", measuredM?.toFixed(1)),
    tag("HeartRateBpm", tag("Value", heartRateBpm)),
    tag("Extensions", tag("ns3:TPX", tag("ns3:RunCadence", CADENCE_RPM))),
  ];
  return tag("Trackpoint", values.join(""));
}
