import { useState } from "react";
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from "react-native";

type HeroScroll = {
  isPastHero: boolean;
  measure(event: LayoutChangeEvent): void;
  follow(event: NativeSyntheticEvent<NativeScrollEvent>): void;
};

/** Tells when the picture that leads a screen has scrolled up behind the bar at its top. */
export function useHeroScroll(barHeight: number): HeroScroll {
  const [heroHeight, setHeroHeight] = useState(Infinity);
  const [isPastHero, setIsPastHero] = useState(false);
  return {
    isPastHero,
    measure: ({ nativeEvent }) => setHeroHeight(nativeEvent.layout.height),
    follow: ({ nativeEvent }) =>
      setIsPastHero(nativeEvent.contentOffset.y > heroHeight - barHeight),
  };
}
