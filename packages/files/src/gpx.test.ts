import { analyseTrack } from "@stomp/rules/recording/analyser";
import { linesOf } from "@stomp/rules/recording/path";
import { trackFrom } from "@stomp/rules/testing/tracks";
import { expect, test } from "vitest";
import { readGpx, readGpxContent } from "./readGpx";
import { writeGpx } from "./writeGpx";

function gpxOf(track, title = null) {
  return writeGpx({ title, sport: "run", lines: linesOf(analyseTrack(track, "run").path) });
}

const plainGpx = gpxOf(trackFrom().east(100).build());

test("times keep their milliseconds across the end of a minute and of a year", () => {
  const times = [
    "2026-12-31T23:59:09.050Z",
    "2026-12-31T23:59:59.999Z",
    "2027-01-01T00:00:00.000Z",
  ];
  const line = times.map((time) => ({ lat: 38.7, lon: -9.1, atMs: Date.parse(time) }));

  const gpx = writeGpx({ title: null, sport: "run", lines: [line] });

  expect(gpx.match(/(?<=<time>)[^<]+/g)).toEqual(times);
});

test("a pause survives export and import", () => {
  const track = trackFrom().east(200).event("pause").east(250).event("resume").east(200).build();

  const analysis = analyseTrack(readGpx(gpxOf(track)).track, "run");

  expect(analysis).toMatchObject({ distanceM: expect.closeTo(400, 0), pausedS: 100 });
});

test("a title with markup stays text", () => {
  const title = "Hills </name> & <more>";

  expect(readGpxContent(gpxOf(trackFrom().east(100).build(), title))).toMatchObject({
    workouts: [{ title }],
  });
});

test.each([
  ["<![CDATA[Up <b> & down]]>", "Up <b> & down"],
  ["S&#227;o Jo&#xE3;o", "São João"],
])("a title written as %s is read", (written, title) => {
  const gpx = plainGpx.replace("<trk>", `<trk><name>${written}</name>`);

  expect(readGpxContent(gpx)).toMatchObject({ workouts: [{ title }] });
});

test.each([
  [
    "a point in a comment",
    plainGpx.replace("<trkseg>", '<trkseg><!-- <trkpt lat="1" lon="2"> -->'),
  ],
  ["single quotes", plainGpx.replaceAll('"', "'")],
  ["line breaks inside tags", plainGpx.replaceAll(" l", "\r\n\tl")],
  ["empty elements", plainGpx.replaceAll("<time>", "<ele/><extensions /><time>")],
  ["namespace prefixes", plainGpx.replace(/<(\/?)(?=\w)/g, "<$1g:")],
])("a file with %s reads the same", (_, gpx) => {
  expect(readGpx(gpx)).toEqual(readGpx(plainGpx));
});

test("times without a zone are UTC", () => {
  expect(readGpx(plainGpx.replaceAll("Z</time>", "</time>"))).toEqual(readGpx(plainGpx));
});

test.each([
  ["damaged", plainGpx.slice(0, plainGpx.lastIndexOf("<trkpt"))],
  ["not well formed", plainGpx.replace("</trkpt>", "")],
  ["no times", plainGpx.replaceAll(/<time>.*?<\/time>/g, "")],
  ["no points", "<gpx><trk></trk></gpx>"],
  ["impossible coordinate", plainGpx.replace(/lat="[\d.]+"/, 'lat="123"')],
])("a refusal names its cause: %s", (cause, text) => {
  expect(() => readGpx(text)).toThrow(cause);
});
