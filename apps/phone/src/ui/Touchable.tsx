import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { TOUCH_SIZE } from "./theme";

export type TouchableProps = Omit<PressableProps, "style"> & {
  /** For screen readers, where the content is not plain text. */
  label?: string;
  style?: StyleProp<ViewStyle>;
};

/** What every control is built on: large enough for a thumb, and visibly pressed. */
export function Touchable({ label, style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: "center" },
        style,
        pressed && { opacity: 0.6 },
        props.disabled && { opacity: 0.4 },
      ]}
      {...props}
    />
  );
}
