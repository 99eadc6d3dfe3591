import type { ActivityDetails } from "@stomp/contract/activities/schemas";
import { cutOf, cutsAround, type Selection } from "@stomp/rules/activities/cuts";
import { analyseTrack } from "@stomp/rules/recording/analyser";
import type { Track } from "@stomp/rules/recording/track";
import { useDeferredValue, useMemo, useState } from "react";

export type EditMode = "trim" | "remove";

/** The cuts made so far, plus the one that the handles describe, and what they leave of the track. */
export function useSegmentEdit(track: Track, { sport, cuts: savedCuts }: ActivityDetails) {
  const [madeCuts, setMadeCuts] = useState(savedCuts);
  const [mode, setMode] = useState<EditMode>("trim");
  const [dragged, setDragged] = useState<Selection | null>(null);

  const { path, distanceM: lengthM } = useMemo(
    () => analyseTrack(track, sport, madeCuts),
    [track, sport, madeCuts],
  );
  const selection = useMemo(() => {
    const atRest =
      mode === "trim" ? { fromM: 0, toM: lengthM } : { fromM: 0.4 * lengthM, toM: 0.6 * lengthM };
    return dragged ?? atRest;
  }, [dragged, mode, lengthM]);

  const cuts = useMemo(() => {
    if (lengthM === 0) return madeCuts;
    if (mode === "remove") return [...madeCuts, cutOf(path, selection)];
    return dragged ? [...madeCuts, ...cutsAround(track, path, selection)] : madeCuts;
  }, [track, path, lengthM, madeCuts, mode, dragged, selection]);

  // On a long track the handles stay under the finger while the totals catch up.
  const shownCuts = useDeferredValue(cuts);
  const result = useMemo(() => analyseTrack(track, sport, shownCuts), [track, sport, shownCuts]);

  function restart(newCuts: typeof cuts, newMode: EditMode): void {
    setMadeCuts(newCuts);
    setMode(newMode);
    setDragged(null);
  }

  return {
    mode,
    selection,
    lengthM,
    cuts,
    result,
    hasChanges: cuts !== savedCuts,
    select: setDragged,
    /** Keeps what the handles were dragged to. */
    changeMode: (newMode: EditMode) => restart(dragged ? cuts : madeCuts, newMode),
    restoreOriginal: () => restart([], "trim"),
  };
}
