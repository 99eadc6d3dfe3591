import type { ErrorEvent } from "@sentry/react-native";
import { withoutPersonalData } from "./withoutPersonalData";

const stacktrace = { frames: [{ function: "saveWeight", lineno: 12 }] };
const report: ErrorEvent = {
  type: undefined,
  user: { email: "runner@example.com" },
  request: { url: "/cells?bbox=-9.15,38.71,-9.13,38.73" },
  extra: { lat: 38.71 },
  contexts: { device: { model: "Pixel 8", name: "Phone of riverloop" } },
  exception: { values: [{ type: "RangeError", value: "78.4 kg is too much", stacktrace }] },
};

test("a crash report holds no address, name, position or weight", () => {
  expect(JSON.stringify(withoutPersonalData(report))).not.toMatch(/example|riverloop|38\.71|78\.4/);
});

test("a crash report still says where the app crashed", () => {
  expect(withoutPersonalData(report).exception?.values).toEqual([
    { type: "RangeError", stacktrace },
  ]);
});
