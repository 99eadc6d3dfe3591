import { useStore } from "zustand";
import { useSession } from "../../data/hooks";
import { recorderOf, type Recording } from "./recorder";

export function useRecorder(): ReturnType<typeof recorderOf> {
  return recorderOf(useSession());
}

export function useRecording(): Recording | null {
  return useStore(useRecorder().state).recording;
}
