import { useEffect, useState } from "react";

const TYPING_PAUSE_MS = 300;

/** What was typed, trimmed, as of the last pause in typing. */
export function useSettledText(typed: string): string {
  const [settled, setSettled] = useState("");
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return settled;
}
