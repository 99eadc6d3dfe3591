import { useMemo } from "react";
import { useStore } from "zustand";
import type { ActivityDraft } from "../activities/estimate";
import { draftOf } from "./recording";
import { useRecorder, useRecording } from "./useRecording";

/** The finished recording as it would be saved now. */
export function useDraft(): ActivityDraft | null {
  const fixes = useRecording()?.fixes;
  const header = useStore(useRecorder().state, (state) => state.header);
  return useMemo(() => (fixes && header?.endAtMs ? draftOf(header, fixes) : null), [header, fixes]);
}
