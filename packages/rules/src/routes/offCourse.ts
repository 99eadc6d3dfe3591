import { distanceM, type Position } from "../geo";
import { distanceToLinesM, type Lines } from "./course";

const STRAY_M = 60;
/** Lower than the distance for straying, so that GPS wobble at the edge gives no string of cues. */
const REJOIN_M = 30;

/** `free` is before reaching the line and after running off its end, as on the way home. */
type CourseStatus = "free" | "onCourse" | "offCourse";
type CourseCheck = { status: CourseStatus; gapM: number };

export const NOT_ON_A_COURSE: CourseCheck = { status: "free", gapM: 0 };

export function checkCourse(before: CourseCheck, position: Position, lines: Lines): CourseCheck {
  const gapM = distanceToLinesM(position, lines);
  if (gapM <= REJOIN_M) return { status: "onCourse", gapM };
  if (before.status !== "onCourse" || gapM <= STRAY_M) return { ...before, gapM };

  const isPastAnEnd = lines.some((line) => distanceM(position, line.at(-1)!) <= Math.ceil(gapM));
  return { status: isPastAnEnd ? "free" : "offCourse", gapM };
}
