import { gzipSync } from "node:zlib";
import { measuresOf } from "@stomp/rules/activities/summary";
import { prepareWorkout } from "@stomp/rules/imports/prepareWorkout";
import { analyseTrack } from "@stomp/rules/recording/analyser";
import { HOME, START_MS, trackFrom } from "@stomp/rules/testing/tracks";
import FitParser from "fit-file-parser";
import { expect, test } from "vitest";
import { readActivityFile } from "./readActivityFile";
import { CADENCE_RPM, fitOf, tcxOf } from "./testing/deviceFiles";

const kilometre = trackFrom().east(1000).build();
const fit = fitOf([{ track: kilometre }]);
const tcx = tcxOf([kilometre.fixes]);

function importedFrom(file) {
  return readActivityFile(Buffer.from(file)).workouts.map((workout) => {
    const { sport, track } = prepareWorkout(workout);
    const analysis = analyseTrack(track, sport);
    return { sport, cellCount: analysis.cellMetres.size, ...measuresOf(analysis, sport) };
  });
}

test("FIT samples agree with what fit-file-parser reads", async () => {
  const { records } = await new FitParser({ force: false }).parseAsync(Buffer.from(fit));

  expect(readActivityFile(fit).workouts[0].samples).toMatchObject(
    records.map((record) => ({
      atMs: record.timestamp.getTime(),
      lat: expect.closeTo(record.position_lat, 7),
      lon: expect.closeTo(record.position_long, 7),
      altitudeM: record.enhanced_altitude,
      heartRateBpm: record.heart_rate,
    })),
  );
});

test("the way covered while a FIT timer is stopped adds nothing", () => {
  const track = trackFrom()
    .east(500)
    .event("pause")
    .jump(900, 0, 300)
    .event("resume")
    .east(500)
    .build();

  expect(importedFrom(fitOf([{ track }]))).toMatchObject([{ distanceM: 1000, pausedS: 300 }]);
});

test("a new TCX track within a lap marks a pause", () => {
  const tracks = [kilometre.fixes.slice(0, 101), kilometre.fixes.slice(300)];

  expect(importedFrom(tcxOf(tracks))).toMatchObject([{ distanceM: 500, pausedS: 200 }]);
});

test("a TCX silence over which the watch counted nothing is a pause", () => {
  const { fixes } = trackFrom().east(500).jump(400, 0, 200).east(500).build();
  const counted = fixes.map((fix, index) => ({ ...fix, measuredM: index * 2.5 }));

  expect(importedFrom(tcxOf([counted]))).toMatchObject([{ movingS: 400, pausedS: 200 }]);
});

test.each([
  ["a believable total is shown as on the watch", 1040, 1040],
  ["a total far from the positions is ignored", 17, 1000],
])("%s", (_, statedM, distanceM) => {
  expect(importedFrom(fitOf([{ track: kilometre, statedM }]))).toMatchObject([{ distanceM }]);
});

test("a calibrated treadmill run has its corrected total", () => {
  const fixes = kilometre.fixes.map(({ atMs }, index) => ({ atMs, measuredM: index * 2.5 }));
  const file = fitOf([{ track: { ...kilometre, fixes }, subSport: "treadmill", statedM: 1200 }]);

  expect(importedFrom(file)).toMatchObject([{ sport: "treadmill", distanceM: 1200 }]);
});

test("a virtual ride keeps its distance and crosses no cells", () => {
  const file = fitOf([{ track: kilometre, sport: "cycling", subSport: "virtual_activity" }]);

  expect(importedFrom(file)).toMatchObject([
    { sport: "indoorCycle", distanceM: 1000, cellCount: 0 },
  ]);
});

test("a pool swim without samples has its totals", () => {
  const file = fitOf([{ track: { ...kilometre, fixes: [] }, sport: "swimming", statedM: 300 }]);

  expect(importedFrom(file)).toMatchObject([{ sport: "swim", distanceM: 300, movingS: 400 }]);
});

test("a multisport file becomes its legs, without the transitions", () => {
  const legs = ["cycling", "transition", "running"].map((sport, index) => ({
    sport,
    track: trackFrom(HOME, START_MS + index * 500_000)
      .east(1000)
      .build(),
  }));

  expect(importedFrom(fitOf(legs))).toMatchObject([
    { sport: "cycle", distanceM: 1000 },
    { sport: "run", distanceM: 1000 },
  ]);
});

test.each([
  ["FIT", fit],
  ["TCX", tcx],
])("%s cadence in strides is doubled", (_, file) => {
  expect(importedFrom(file)).toMatchObject([{ avgCadence: 2 * CADENCE_RPM }]);
});

test.each([
  [6.1, "cycle"],
  [5.9, "run"],
  [1.75, "run"],
  [1.65, "walk"],
])("an unstated sport at %d m/s is: %s", (speedMps, sport) => {
  const { fixes } = trackFrom().east(1200, speedMps).build();

  expect(importedFrom(tcxOf([fixes], { sport: "Other" }))).toMatchObject([{ sport }]);
});

test.each([
  ["gzipped", gzipSync(tcx)],
  ["after a byte-order mark and spaces", `\uFEFF   ${tcx}`],
  ["in UTF-16", Buffer.from(`\uFEFF${tcx}`, "utf16le")],
  ["with decimal commas", tcx.replace(/(Degrees>-?\d+)\./g, "$1,")],
])("a file reads the same %s", (_, file) => {
  expect(importedFrom(file)).toEqual(importedFrom(tcx));
});

test.each([
  "2026-03-02T05:00:00-03:00",
  "2026-03-02T05:00:00.000-0300",
  "2026-03-02T05:00:00-03",
  "2026-03-02 05:00:00-03",
])("the offset in %s is applied", (time) => {
  const gpx = `<gpx><trk><trkseg><trkpt><time>${time}</time></trkpt></trkseg></trk></gpx>`;

  expect(readActivityFile(Buffer.from(gpx))).toMatchObject({
    workouts: [{ samples: [{ atMs: Date.UTC(2026, 2, 2, 8) }] }],
  });
});

test("a planned route follows the file's track rather than its stops", () => {
  const stops = '<rte><rtept lat="1" lon="1"/><rtept lat="2" lon="2"/></rte>';
  const line = '<trkpt lat="1" lon="1"/><trkpt lat="1" lon="2"/><trkpt lat="2" lon="2"/>';
  const gpx = `<gpx>${stops}<trk><trkseg>${line}</trkseg></trk></gpx>`;

  const { route } = readActivityFile(Buffer.from(gpx));

  expect(route.points).toMatchObject([
    { lat: 1, lon: 1 },
    { lat: 1, lon: 2 },
    { lat: 2, lon: 2 },
  ]);
});

test.each([
  ["is empty", ""],
  ["not a GPX, TCX or FIT file", "date,distance\n"],
  ["ends too early", fit.subarray(0, 500)],
  ["ends too early", tcx.slice(0, 5000)],
  ["cannot be unpacked", gzipSync(tcx).subarray(0, 500)],
  ["checksum is wrong", fit.with(500, fit[500] ^ 1)],
  ["a planned workout", fitOf([], { fileType: 5 })],
  ["at most 64 MB", gzipSync(Buffer.alloc(65 * 1024 * 1024), { level: 1 })],
  ["at most 250,000 points", `<gpx>${"<trkpt/>".repeat(250_001)}</gpx>`],
])("a refusal names its cause: %s", (cause, file) => {
  expect(() => importedFrom(file)).toThrow(cause);
});
