import type { Sport } from "@stomp/rules/activities/sport";
import type { LocatedFix } from "@stomp/rules/recording/track";
import { MINUTE_MS, SECOND_MS } from "@stomp/rules/time";

export type GpxContent = { title: string | null; sport: Sport; lines: readonly LocatedFix[][] };

/** Each line becomes a segment, which is how GPX keeps pauses. */
export function writeGpx({ title, sport, lines }: GpxContent): string {
  const writeTime = timeWriter();
  const writeLine = (line: LocatedFix[]) =>
    line.map((fix) => writePoint(fix, writeTime(fix.atMs))).join("\n");
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Stomp" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">',
    `<trk>${title ? `<name>${escapeText(title)}</name>` : ""}<type>${sport}</type>`,
    ...lines.map((line) => `<trkseg>\n${writeLine(line)}\n</trkseg>`),
    "</trk>",
    "</gpx>\n",
  ].join("\n");
}

/** Formatting a date costs more than all the rest of a point, so that is done once a minute. */
function timeWriter(): (atMs: number) => string {
  let minute = { startMs: NaN, text: "" };
  return (atMs) => {
    const startMs = Math.floor(atMs / MINUTE_MS) * MINUTE_MS;
    if (startMs !== minute.startMs)
      minute = { startMs, text: new Date(startMs).toISOString().replace(":00.000Z", "") };
    const seconds = Math.floor(atMs - startMs) / SECOND_MS;
    return `${minute.text}:${seconds.toFixed(3).padStart(6, "0")}Z`;
  };
}

function writePoint({ lat, lon, altitudeM, heartRateBpm }: LocatedFix, time: string): string {
  const elevation = altitudeM === undefined ? "" : `<ele>${altitudeM.toFixed(1)}</ele>`;
  const heartRate =
    heartRateBpm === undefined
      ? ""
      : `<extensions><gpxtpx:TrackPointExtension><gpxtpx:hr>${heartRateBpm}</gpxtpx:hr></gpxtpx:TrackPointExtension></extensions>`;
  return `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${elevation}<time>${time}</time>${heartRate}</trkpt>`;
}

/** XML cannot hold control characters at all, not even escaped. */
function escapeText(text: string): string {
  return [...text]
    .filter((character) => character >= " ")
    .join("")
    .replaceAll("&", "&amp;")
    .replaceAll("<", "&lt;")
    .replaceAll(">", "&gt;");
}
