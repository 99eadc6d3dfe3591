import { useIsFocused } from "@react-navigation/native";
import type { Position } from "@stomp/rules/geo";
import type { LocatedFix } from "@stomp/rules/recording/track";
import { useEffect, useState } from "react";
import { createStore, useStore, type StoreApi } from "zustand";
import { useDevice } from "../../device/context";
import { useLocationAccess } from "./useLocation";

export type LiveFix = StoreApi<LocatedFix | null>;

/**
 * Where the athlete is, followed only while the screen is in front. It is a store, so that a fix
 * draws again only the parts that read it.
 */
export function useLiveFix(): LiveFix {
  const { location } = useDevice();
  const isFocused = useIsFocused();
  const mayWatch = useLocationAccess().isGranted && isFocused;
  const [liveFix] = useState(() => createStore<LocatedFix | null>(() => null));
  useEffect(() => {
    if (mayWatch) return location.watch((fix) => liveFix.setState(fix, true));
  }, [location, mayWatch, liveFix]);
  return liveFix;
}

/** Where the athlete was first found. Later fixes change nothing. */
export function useFirstFix(liveFix: LiveFix): Position | null {
  const [first, setFirst] = useState<Position | null>(null);
  const found = useStore(liveFix, (fix) => (first ? null : fix));
  if (found) setFirst({ lat: found.lat, lon: found.lon });
  return first;
}
