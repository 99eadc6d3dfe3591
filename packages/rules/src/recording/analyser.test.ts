import { describe, expect, test } from "vitest";
import { cutOf, cutsAround } from "../activities/cuts";
import { distanceM, moveBy } from "../geo";
import { seededRandom } from "../seededRandom";
import { cellAt } from "../territory/grid";
import { HOME, START_MS, trackFrom } from "../testing/tracks";
import { analyseTrack, TrackAnalyser } from "./analyser";
import { linesOf, splitsOf } from "./path";

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];

function scatterWithin(radiusM, seed) {
  const random = seededRandom(seed);
  return (spot) => {
    const [offM, angle] = [radiusM * Math.sqrt(random()), 2 * Math.PI * random()];
    return moveBy(spot, offM * Math.cos(angle), offM * Math.sin(angle));
  };
}

/** Wanders by up to 2 m a second, and never further than the accuracy that it states. */
function driftWithin(accuracyM, seed) {
  const step = scatterWithin(2, seed);
  let position;
  return (spot) => {
    const next = step(position ?? spot);
    if (distanceM(spot, next) <= accuracyM) position = next;
    return { ...position, accuracyM };
  };
}

function analyseLive(track) {
  const analyser = new TrackAnalyser({ sport: "run", startAtMs: track.startAtMs, autoPause: true });
  analyser.addEvents(track.events);
  track.fixes.forEach((fix) => analyser.addFix(fix));
  return analyser;
}

describe("time", () => {
  test("late, repeated batches give the same analysis as single fixes", () => {
    const track = trackFrom().east(300).stand(20).north(300).build();
    const repeated = track.fixes.flatMap((_, index) =>
      track.fixes.slice(Math.max(0, index - 9), index + 1),
    );

    expect(analyseTrack({ ...track, fixes: repeated }, "run")).toEqual(analyseTrack(track, "run"));
  });

  test("a withdrawn pause leaves no trace", () => {
    const track = trackFrom().east(500).build();
    const analyser = analyseLive({ ...track, fixes: track.fixes.slice(0, 100) });
    analyser.addEvents([{ kind: "pause", atMs: track.fixes[99].atMs }]);

    analyser.withdrawLastEvent();
    track.fixes.slice(100).forEach((fix) => analyser.addFix(fix));

    expect(analyser.finish(track.endAtMs)).toEqual(analyseTrack(track, "run"));
  });

  test("moving plus paused time is the elapsed time", () => {
    const track = trackFrom()
      .east(100)
      .stand(30)
      .event("pause")
      .east(50)
      .event("resume")
      .east(100)
      .build();

    const { movingS, pausedS } = analyseTrack(track, "run");

    expect({ movingS, pausedS }).toEqual({ movingS: 80, pausedS: 50 });
  });

  test("splits give each kilometre its moving time", () => {
    const { path } = analyseTrack(
      trackFrom().east(1000, 2.5).stand(60).east(500, 5).build(),
      "run",
    );

    expect(splitsOf(path, 1000).map((split) => Math.round(split.movingS))).toEqual([400, 100]);
  });
});

describe("auto-pause", () => {
  test("is back-dated to when the standing began", () => {
    expect(analyseTrack(trackFrom().east(100).stand(15).east(100).build(), "run").pausedS).toBe(15);
  });

  test.each(SEEDS)("finds 15 s of standing among fixes up to 3 m off (seed %i)", (seed) => {
    const track = trackFrom().east(100).stand(15, scatterWithin(3, seed)).east(100).build();

    expect(analyseTrack(track, "run").pausedS).toSatisfy(
      (pausedS) => pausedS >= 10 && pausedS <= 25,
    );
  });

  test.each([undefined, -1, 0])("works where the phone always reports the speed %s", (speedMps) => {
    const track = trackFrom().east(100).stand(15).east(100).build();
    const fixes = track.fixes.map((fix) => ({ ...fix, speedMps }));

    expect(analyseTrack({ ...track, fixes }, "run")).toMatchObject({ movingS: 80, pausedS: 15 });
  });

  test("ignores a stop of under ten seconds", () => {
    expect(analyseTrack(trackFrom().east(100).stand(8).east(100).build(), "run").pausedS).toBe(0);
  });

  test("does not take a turn-around for a stop", () => {
    expect(analyseTrack(trackFrom().east(100).east(-100).build(), "run").pausedS).toBe(0);
  });

  test("shows when a still phone sends no fixes at all", () => {
    const track = trackFrom().east(100).build();

    expect(analyseLive(track).statusAt(track.endAtMs + 15_000)).toBe("autoPaused");
  });

  test("lets a hiker at 0.7 m/s go on with the whole distance", () => {
    const analysis = analyseTrack(
      trackFrom().east(70, 0.7).stand(30).east(140, 0.7).build(),
      "hike",
    );

    expect(analysis).toMatchObject({ distanceM: expect.closeTo(210, 0), pausedS: 30 });
  });

  test.each([
    [14, 5, "autoPaused"],
    [17, 5, "moving"],
    [28, 10, "autoPaused"],
    [32, 10, "moving"],
  ])("a slow %i m from the stop at an accuracy of %i m is %s", (awayM, accuracyM, status) => {
    const track = trackFrom().east(100).stand(30).east(awayM, 0.7).build();
    const fixes = track.fixes.map((fix) => ({ ...fix, accuracyM }));

    expect(analyseLive({ ...track, fixes }).statusAt(track.endAtMs)).toBe(status);
  });

  test("switched off, counts standing as moving time", () => {
    const track = { ...trackFrom().east(100).stand(30).east(100).build(), autoPause: false };

    expect(analyseTrack(track, "run").pausedS).toBe(0);
  });

  test.each(SEEDS)("ten minutes within 5 m of a spot add under 50 m (seed %i)", (seed) => {
    const track = trackFrom().east(100).stand(600, scatterWithin(5, seed)).east(100).build();

    expect(analyseTrack(track, "run").distanceM).toBeLessThan(250);
  });

  test.each(SEEDS)("ten minutes of drift within a stated 20 m add under 50 m (seed %i)", (seed) => {
    const track = trackFrom().east(100).stand(600, driftWithin(20, seed)).build();

    expect(analyseTrack(track, "run").distanceM).toBeLessThan(150);
  });
});

describe("a manual pause", () => {
  test("adds no distance", () => {
    const track = trackFrom().east(100).event("pause").east(500).event("resume").east(100).build();

    expect(analyseTrack(track, "run").distanceM).toBeCloseTo(200, 0);
  });

  test("adds no cells", () => {
    const track = trackFrom().east(100).event("pause").east(500).build();

    expect(analyseTrack(track, "run").cellMetres.has(cellAt(moveBy(HOME, 375, 0)))).toBe(false);
  });

  test("ends only by hand", () => {
    const track = trackFrom().east(100).event("pause").east(500).build();

    expect(analyseLive(track).statusAt(track.endAtMs)).toBe("paused");
  });
});

describe("a tunnel of 600 m and 200 s", () => {
  const analysis = analyseTrack(trackFrom().east(100).jump(600, 0, 200).east(100).build(), "run");

  test("adds its distance and time", () => {
    expect(analysis).toMatchObject({ distanceM: expect.closeTo(800, 0), movingS: 280 });
  });

  test("adds no cell metres", () => {
    expect([...analysis.cellMetres.values()].reduce((sum, metres) => sum + metres)).toBe(200);
  });
});

describe("the filter", () => {
  function analyseWith(changes) {
    const track = trackFrom().east(500).build();
    const fixes = track.fixes.map((fix, index) => ({ ...fix, ...changes[index] }));
    const { distanceM, exclusions } = analyseTrack({ ...track, fixes }, "run");
    return {
      distanceM: Math.round(distanceM * 10) / 10,
      reasons: exclusions.map(({ reason }) => reason),
    };
  }

  test("drops only a stale first fix 2 km off", () => {
    expect(analyseWith({ 0: moveBy(HOME, 0, 2000) })).toEqual({
      distanceM: 497.5,
      reasons: ["speed"],
    });
  });

  test("drops only a fix at exactly 0,0", () => {
    expect(analyseWith({ 50: { lat: 0, lon: 0 } })).toEqual({
      distanceM: 500,
      reasons: ["accuracy"],
    });
  });

  test("drops only the fixes stamped minutes ahead", () => {
    const ahead = { 20: { atMs: START_MS + 170_000 }, 21: { atMs: START_MS + 171_000 } };

    expect(analyseWith(ahead)).toEqual({ distanceM: 500, reasons: ["time", "time"] });
  });

  test("is not convinced by wrong stamps that agree with each other", () => {
    const ahead = { 20: { atMs: START_MS + 170_000 }, 26: { atMs: START_MS + 176_000 } };

    expect(analyseWith(ahead)).toEqual({ distanceM: 500, reasons: ["time", "time"] });
  });

  test("passes an accuracy of exactly 30 m and no worse", () => {
    expect(analyseWith({ 10: { accuracyM: 30 }, 20: { accuracyM: 30.1 } }).reasons).toEqual([
      "accuracy",
    ]);
  });
});

describe("edits", () => {
  const track = trackFrom().east(1000).build();
  const { path } = analyseTrack(track, "run");

  test("trimming 200 m leaves 800 m, with 0 and 100 m in the first two cells", () => {
    const trimmed = analyseTrack(
      track,
      "run",
      cutsAround(track, path, { fromM: 200, toM: Infinity }),
    );

    expect(trimmed.distanceM).toBeCloseTo(800, 0);
    expect(trimmed.cellMetres.get(cellAt(moveBy(HOME, 75, 0)))).toBeUndefined();
    expect(trimmed.cellMetres.get(cellAt(moveBy(HOME, 225, 0)))).toBeCloseTo(100, -0.6);
  });

  test("a deleted stretch is not bridged", () => {
    const edited = analyseTrack(track, "run", [cutOf(path, { fromM: 400, toM: 500 })]);

    expect(edited).toMatchObject({ distanceM: expect.closeTo(900, 0), movingS: 360, pausedS: 0 });
    expect(linesOf(edited.path)).toHaveLength(2);
  });
});

describe("measured distance", () => {
  function distanceMeasuredAt(metresPerSecond, position = {}) {
    const track = trackFrom().east(1000, 2.5).build();
    const fixes = track.fixes.map((fix, second) => ({
      ...fix,
      ...position,
      measuredM: second * metresPerSecond,
    }));
    return Math.round(analyseTrack({ ...track, fixes }, "run").distanceM);
  }

  test("stands when it is within 10% of the positions", () => {
    expect(distanceMeasuredAt(2.6)).toBe(1040);
  });

  test("gives way when it is further off", () => {
    expect(distanceMeasuredAt(3)).toBe(1000);
  });

  test("stands when there are no positions", () => {
    expect(distanceMeasuredAt(3, { lat: undefined, lon: undefined })).toBe(1200);
  });
});
