import { isOfNewerVersion } from "@stomp/contract/watch/lines";
import { createStore } from "zustand";
import { perSession, type Session } from "../../data/session";

export const isWatchNewerOf = perSession(() => createStore(() => false));

export function noteVersion(session: Session, text: string): void {
  isWatchNewerOf(session).setState(isOfNewerVersion(text));
}
