import type { Sport } from "@stomp/rules/activities/sport";
import { ImportError } from "@stomp/rules/imports/importError";
import { checkPointCount } from "@stomp/rules/imports/limits";
import { sportNamed } from "@stomp/rules/imports/sportNames";
import type { Sample, Workout } from "@stomp/rules/imports/workout";
import type { TrackEvent } from "@stomp/rules/recording/track";
import { getFitSportName, getFitSubSportName } from "fit-file-parser/profile";
import { blankSample, routeOf, type FileContent } from "./fileContent";
import { fitMessages, type FitMessage } from "./fitMessages";

// Numbers from the FIT profile: messages, the fields of each, and values.
const MESSAGE = { fileId: 0, sport: 12, session: 18, lap: 19, record: 20, event: 21, activity: 34 };
const FILE_ID = { type: 0 };
const SPORT = { sport: 0, subSport: 1 };
const SESSION = { start: 2, sport: 5, subSport: 6, elapsed: 7, distance: 9 };
const LAP = { start: 2 };
const RECORD = {
  lat: 0,
  lon: 1,
  altitude: 2,
  heartRate: 3,
  cadence: 4,
  distance: 5,
  speed: 6,
  accuracy: 31,
  cadenceFraction: 53,
  wideSpeed: 73,
  wideAltitude: 78,
};
const EVENT = { event: 0, type: 1 };
const ACTIVITY = { localTime: 5 };
const FILE_TYPE = { activity: 4, workout: 5, course: 6 };
const SPORT_TYPE = { generic: 0, transition: 3 };
const TIMER_EVENT = 0;
const TIMER_START = 0;
const TIMER_STOPS: unknown[] = [1, 4, 8, 9];

const FIT_EPOCH_MS = Date.UTC(1989, 11, 31);
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;
const MAX_UTC_OFFSET_S = 14 * 3600;
const MAX_LEGS = 100;

type Session = Pick<Workout, "sport" | "startAtMs" | "endAtMs" | "statedDistanceM"> & {
  isTransition?: boolean;
};
type FitFile = {
  type?: number;
  sport: Sport | null;
  utcOffsetS?: number;
  sessions: Session[];
  samples: Sample[];
  events: TrackEvent[];
};

export function readFitContent(bytes: Uint8Array): FileContent {
  const file: FitFile = { sport: null, sessions: [], samples: [], events: [] };
  for (const message of fitMessages(bytes)) {
    addMessage(file, message);
    checkPointCount(Math.max(file.samples.length, file.events.length));
    if (file.sessions.length > MAX_LEGS) {
      throw new ImportError("IMPOSSIBLE_TRACK", `A file can have at most ${MAX_LEGS} legs.`);
    }
  }
  return file.type === FILE_TYPE.course
    ? routeOf(null, file.samples)
    : { workouts: workoutsOf(file) };
}

function addMessage(file: FitFile, message: FitMessage): void {
  const { read, timeS } = message;
  switch (message.kind) {
    case MESSAGE.fileId:
      file.type = checkedType(read(FILE_ID.type));
      break;
    case MESSAGE.record:
      file.samples.push(readRecord(message));
      break;
    case MESSAGE.event:
      file.events.push(...readTimerEvent(message));
      break;
    case MESSAGE.lap:
      file.events.push({ kind: "lap", atMs: timeMsOf(read(LAP.start) ?? timeS) });
      break;
    case MESSAGE.session:
      file.sessions.push(readSession(message));
      break;
    case MESSAGE.sport:
      file.sport = sportOf(read(SPORT.sport), read(SPORT.subSport));
      break;
    case MESSAGE.activity:
      file.utcOffsetS = readUtcOffsetS(message);
  }
}

function checkedType(type = FILE_TYPE.activity): number {
  if (type === FILE_TYPE.activity || type === FILE_TYPE.course) return type;
  const content =
    type === FILE_TYPE.workout ? "a planned workout" : "a device's settings or health data";
  throw new ImportError("NOT_A_RECORDING", `The file holds ${content}, not a recorded activity.`);
}

function workoutsOf(file: FitFile): Workout[] {
  const { sessions, samples, sport } = file;
  // A watch whose battery died has written no session.
  if (sessions.length <= 1) return [workoutOf(file, sessions[0] ?? { sport }, samples)];

  return sessions.flatMap((session, index) => {
    if (session.isTransition) return [];
    const fromMs = session.startAtMs ?? -Infinity;
    const toMs = sessions[index + 1]?.startAtMs ?? Infinity;
    const leg = { ...session, endAtMs: session.endAtMs && Math.min(session.endAtMs, toMs) };
    return workoutOf(
      file,
      leg,
      samples.filter(({ atMs }) => fromMs <= atMs && atMs < toMs),
    );
  });
}

function workoutOf(file: FitFile, session: Session, samples: Sample[]): Workout {
  const firstMs = samples[0]?.atMs ?? Infinity;
  // The first lap starts with the activity, so it divides nothing.
  const events = file.events.filter(({ kind, atMs }) => kind !== "lap" || atMs > firstMs);
  return { ...session, title: null, samples, events, utcOffsetS: file.utcOffsetS };
}

function readRecord({ read, timeS }: FitMessage): Sample {
  const sample = blankSample();
  const cadence = read(RECORD.cadence);
  sample.atMs = timeMsOf(timeS);
  sample.lat = scaled(read(RECORD.lat), SEMICIRCLES_PER_DEGREE);
  sample.lon = scaled(read(RECORD.lon), SEMICIRCLES_PER_DEGREE);
  sample.accuracyM = read(RECORD.accuracy);
  sample.speedMps = scaled(read(RECORD.wideSpeed) ?? read(RECORD.speed), 1000);
  sample.altitudeM = scaled(read(RECORD.wideAltitude) ?? read(RECORD.altitude), 5, 500);
  sample.heartRateBpm = read(RECORD.heartRate) || undefined;
  sample.measuredM = scaled(read(RECORD.distance), 100);
  sample.cadenceRpm = cadence && cadence + (scaled(read(RECORD.cadenceFraction), 128) ?? 0);
  return sample;
}

function readTimerEvent({ read, timeS }: FitMessage): TrackEvent[] {
  if (read(EVENT.event) !== TIMER_EVENT) return [];
  const type = read(EVENT.type);
  if (type === TIMER_START) return [{ kind: "resume", atMs: timeMsOf(timeS) }];
  return TIMER_STOPS.includes(type) ? [{ kind: "pause", atMs: timeMsOf(timeS) }] : [];
}

function readSession({ read }: FitMessage): Session {
  const startS = read(SESSION.start);
  const startAtMs = startS === undefined ? undefined : timeMsOf(startS);
  return {
    sport: sportOf(read(SESSION.sport), read(SESSION.subSport)),
    isTransition: read(SESSION.sport) === SPORT_TYPE.transition,
    startAtMs,
    endAtMs: startAtMs && startAtMs + (read(SESSION.elapsed) ?? 0),
    statedDistanceM: scaled(read(SESSION.distance), 100),
  };
}

/** Devices that don't know the local time write UTC or nonsense for it. */
function readUtcOffsetS({ read, timeS }: FitMessage): number | undefined {
  const offsetS = (read(ACTIVITY.localTime) ?? timeS) - timeS;
  return offsetS !== 0 && Math.abs(offsetS) <= MAX_UTC_OFFSET_S ? offsetS : undefined;
}

function sportOf(sport = SPORT_TYPE.generic, subSport?: number): Sport | null {
  const named = sportNamed(`${getFitSportName(sport) ?? ""} ${getFitSubSportName(subSport) ?? ""}`);
  return named ?? (sport === SPORT_TYPE.generic ? null : "other");
}

function timeMsOf(fitS: number): number {
  return FIT_EPOCH_MS + fitS * 1000;
}

function scaled(stored: number | undefined, perUnit: number, offset = 0): number | undefined {
  return stored === undefined ? undefined : stored / perUnit - offset;
}
