import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

export type Size = { width: number; height: number };

/** A view's size, null until it has been laid out, and the `onLayout` that measures it. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  // A hidden screen measures as nothing, and keeps the size that it will have again.
  return [
    size,
    ({ nativeEvent: { layout } }) => layout.width > 0 && layout.height > 0 && setSize(layout),
  ];
}
