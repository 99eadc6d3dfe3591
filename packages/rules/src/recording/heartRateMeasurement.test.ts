import { expect, test } from "vitest";
import { heartRateOfMeasurement } from "./heartRateMeasurement";

test.each([
  { name: "a one-byte value before beat intervals", bytes: [0x16, 152, 0x90, 0x01], bpm: 152 },
  { name: "a two-byte value", bytes: [0x01, 0x04, 0x01], bpm: 260 },
  { name: "a strap off the skin", bytes: [0x04, 152], bpm: null },
  { name: "a strap that has found no pulse yet", bytes: [0x00, 0], bpm: null },
  { name: "an empty message", bytes: [], bpm: null },
])("$name reads as $bpm", ({ bytes, bpm }) => {
  expect(heartRateOfMeasurement(Uint8Array.from(bytes))).toBe(bpm);
});
