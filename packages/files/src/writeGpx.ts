import type { Sport } from "@stomp/rules/activities/sport";
import type { LocatedFix } from "@stomp/rules/recording/track";

export type GpxContent = { title: string | null; sport: Sport; lines: readonly LocatedFix[][] };

/** Each line becomes a segment, which is how GPX keeps pauses. */
export function writeGpx({ title, sport, lines }: GpxContent): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Stomp" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">',
    `<trk>${title ? `<name>${escapeText(title)}</name>` : ""}<type>${sport}</type>`,
    ...lines.map((line) => `<trkseg>\n${line.map(writePoint).join("\n")}\n</trkseg>`),
    "</trk>",
    "</gpx>\n",
  ].join("\n");
}

function writePoint({ lat, lon, atMs, altitudeM, heartRateBpm }: LocatedFix): string {
  const elevation = altitudeM === undefined ? "" : `<ele>${altitudeM.toFixed(1)}</ele>`;
  const time = `<time>${new Date(atMs).toISOString()}</time>`;
  const heartRate =
    heartRateBpm === undefined
      ? ""
      : `<extensions><gpxtpx:TrackPointExtension><gpxtpx:hr>${heartRateBpm}</gpxtpx:hr></gpxtpx:TrackPointExtension></extensions>`;
  return `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${elevation}${time}${heartRate}</trkpt>`;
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
