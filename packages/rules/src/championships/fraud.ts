import { ACTIVITY_FLAGS, flagsOf } from "../activities/flags";
import { isOnFoot, type Source, type Sport } from "../activities/sport";
import type { Analysis } from "../recording/analyser";
import type { Window } from "./championship";
import { isCrashDiet, type WeightChange } from "./weightLoss";

const MAX_EXCLUDED_PERCENT = 20;
const MAX_FOOT_DISTANCE_WITHOUT_CADENCE_M = 10_000;
const MAX_OVERLAP = 0.5;

export const FLAG_REASONS = [
  ...ACTIVITY_FLAGS,
  "excludedPoints",
  "missingCadence",
  "uploadedFile",
  "duplicateImports",
  "missingPhoto",
  "reusedPhoto",
  "crashDiet",
  "winnersPhoto",
] as const;
type FlagReason = (typeof FLAG_REASONS)[number];

/** `subjectId` is the activity or submission that raised it, so a moderator clears no later one. */
export type EntryFlag = { reason: FlagReason; subjectId: string | null };

/** The one flag that no rule raises. The organiser asks for it. */
export const WINNERS_PHOTO: EntryFlag = { reason: "winnersPhoto", subjectId: null };

export function isWinnersPhoto({ reason }: EntryFlag): boolean {
  return reason === WINNERS_PHOTO.reason;
}

/** `original` is analysed without the athlete's cuts, so a trim hides nothing. */
type Recording = { id: string; sport: Sport; source: Source; original: Analysis };
type Submission = { id: string; photoId: string | null; isPhotoReused: boolean };
type Proof = {
  needsPhoto: boolean;
  hasActivities: boolean;
  /** Those that the score rests on, the latest last. */
  submissions: readonly Submission[];
  weightChange: WeightChange | null;
};

export function recordingFlags(recording: Recording): EntryFlag[] {
  const reasons: FlagReason[] = flagsOf(recording.original, recording.sport);
  if (hasTooManyExcludedPoints(recording)) reasons.push("excludedPoints");
  if (lacksCadence(recording)) reasons.push("missingCadence");
  if (isUploadedFile(recording)) reasons.push("uploadedFile");
  return reasons.map((reason) => ({ reason, subjectId: recording.id }));
}

/** Flags the later of each pair. */
export function duplicateFlags(activities: readonly (Window & { id: string })[]): EntryFlag[] {
  const flags: EntryFlag[] = [];
  let underWay: Window[] = [];
  for (const activity of [...activities].sort((a, b) => a.startAtMs - b.startAtMs)) {
    underWay = underWay.filter(({ endAtMs }) => endAtMs > activity.startAtMs);
    if (underWay.some((earlier) => overlapsByOverHalf(earlier, activity))) {
      flags.push({ reason: "duplicateImports", subjectId: activity.id });
    }
    underWay.push(activity);
  }
  return flags;
}

export function proofFlags({
  needsPhoto,
  hasActivities,
  submissions,
  weightChange,
}: Proof): EntryFlag[] {
  const latest = submissions.at(-1);
  if (!latest)
    return needsPhoto && hasActivities ? [{ reason: "missingPhoto", subjectId: null }] : [];

  const flags: EntryFlag[] = [];
  for (const { id, photoId, isPhotoReused } of submissions) {
    if (needsPhoto && !photoId) flags.push({ reason: "missingPhoto", subjectId: id });
    if (isPhotoReused) flags.push({ reason: "reusedPhoto", subjectId: id });
  }
  if (weightChange && isCrashDiet(weightChange))
    flags.push({ reason: "crashDiet", subjectId: latest.id });
  return flags;
}

export function withoutCleared(
  flags: readonly EntryFlag[],
  cleared: readonly EntryFlag[],
): EntryFlag[] {
  const keyOf = ({ reason, subjectId }: EntryFlag) => `${reason} ${subjectId}`;
  const clearedKeys = new Set(cleared.map(keyOf));
  return flags.filter((flag) => !clearedKeys.has(keyOf(flag)));
}

export function reasonsOf(flags: readonly EntryFlag[]): FlagReason[] {
  return [...new Set(flags.map(({ reason }) => reason))];
}

function hasTooManyExcludedPoints({ original: { exclusions, acceptedCount } }: Recording): boolean {
  return exclusions.length * 100 > (exclusions.length + acceptedCount) * MAX_EXCLUDED_PERCENT;
}

function lacksCadence({ sport, original: { distanceM, steps } }: Recording): boolean {
  return isOnFoot(sport) && distanceM > MAX_FOOT_DISTANCE_WITHOUT_CADENCE_M && steps === 0;
}

/** A file can be edited before it is uploaded. */
function isUploadedFile({ source }: Recording): boolean {
  return source === "file";
}

function overlapsByOverHalf(a: Window, b: Window): boolean {
  const sharedMs = Math.min(a.endAtMs, b.endAtMs) - Math.max(a.startAtMs, b.startAtMs);
  return sharedMs > MAX_OVERLAP * Math.min(a.endAtMs - a.startAtMs, b.endAtMs - b.startAtMs);
}
