import fc from "fast-check";
import { deflateSync } from "fflate";
import { expect, test } from "vitest";
import { START_MS, trackFrom } from "../testing/tracks";
import { decodeTrack, encodeTrack, roundFix } from "./trackFormat";

const between = (min, max) =>
  fc.integer({ min: min * 1e6, max: max * 1e6 }).map((value) => value / 1e6);
const anyFix = fc.record(
  {
    atMs: fc.integer({ min: START_MS, max: START_MS + 1e7 }),
    lat: between(-89, 89),
    lon: between(-180, 180),
    accuracyM: between(0, 500),
    speedMps: between(0, 50),
    altitudeM: fc.integer({ min: -400, max: 8000 }),
    heartRateBpm: between(30, 220),
    steps: fc.nat(100_000),
    mocked: fc.boolean(),
    measuredM: between(0, 2000),
  },
  { requiredKeys: ["atMs"] },
);

test("every column survives storing, whichever values are absent", () => {
  const base = trackFrom().east(10).event("pause").event("resume").event("lap").build();
  const survives = fc.property(fc.array(anyFix), (fixes) => {
    expect(decodeTrack(encodeTrack({ ...base, fixes }))).toEqual({
      ...base,
      fixes: fixes.map(roundFix),
    });
  });

  fc.assert(survives, { seed: 1 });
});

test("a track that was cut short is called damaged", () => {
  const bytes = encodeTrack(trackFrom().east(1000).build());

  expect(() => decodeTrack(bytes.subarray(0, bytes.length - 5))).toThrow("damaged");
});

test("a small upload that unpacks to a huge one is refused", () => {
  const bytes = Uint8Array.of(1, ...deflateSync(new Uint8Array(30_000_000)));

  expect(() => decodeTrack(bytes)).toThrow("at most 24 MB");
});
