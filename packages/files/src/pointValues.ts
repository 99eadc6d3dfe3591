import type { Sample } from "@stomp/rules/imports/workout";
import { optionalNumber, parseNumber, parseTimeMs } from "./xml";

/** Takes one element of a point. GPX and its extensions have the lower-case names, TCX the others. */
export function readPointValue(sample: Sample, name: string, text: string): void {
  switch (name) {
    case "time":
    case "Time":
      sample.atMs = parseTimeMs(text);
      break;
    case "ele":
    case "AltitudeMeters":
      sample.altitudeM = optionalNumber(text);
      break;
    case "hr":
    case "heartrate":
    case "Value": // TCX uses this name only inside HeartRateBpm.
      sample.heartRateBpm = optionalNumber(text) || undefined;
      break;
    case "cad":
    case "cadence":
    case "Cadence":
    case "RunCadence":
      sample.cadenceRpm = optionalNumber(text);
      break;
    case "speed":
    case "Speed":
      sample.speedMps = optionalNumber(text);
      break;
    case "hAcc":
    case "accuracy":
    case "accuracy_horizontal":
      sample.accuracyM = optionalNumber(text);
      break;
    case "LatitudeDegrees":
      sample.lat = parseNumber(text);
      break;
    case "LongitudeDegrees":
      sample.lon = parseNumber(text);
      break;
    case "DistanceMeters":
      sample.measuredM = optionalNumber(text);
  }
}
