import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { AccessibilityInfo, Animated } from "react-native";
import { useHaptics } from "./feedback";

type CelebrateProps = {
  count: number;
  /** What the count was before this was shown, if it should celebrate on appearing. */
  from?: number;
  children: ReactNode;
};

/** Gives its content a moment, a haptic and a short swell, each time that the count rises. */
export function Celebrate({ count, from = count, children }: CelebrateProps) {
  const playHaptic = useHaptics();
  const [scale] = useState(() => new Animated.Value(1));
  const lastCount = useRef(from);

  const celebrate = useEffectEvent(async () => {
    playHaptic("success");
    if (await AccessibilityInfo.isReduceMotionEnabled()) return;
    scale.setValue(1.2);
    Animated.spring(scale, { toValue: 1, friction: 4, useNativeDriver: true }).start();
  });

  useEffect(() => {
    if (count > lastCount.current) void celebrate();
    lastCount.current = count;
  }, [count]);

  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}
