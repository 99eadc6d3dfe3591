import type { ImageSize } from "@stomp/contract/media/sizes";
import { useQuery } from "@tanstack/react-query";
import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactNode } from "react";
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useSession } from "../data/hooks";
import { loadPhoto } from "../data/photos";
import { useTexts } from "../i18n/wording";
import { Icon } from "./Icon";
import { photoTexts } from "./photoTexts";
import { useTheme } from "./theme";

type PhotoProps = {
  id: string;
  /** A thumbnail is sharp up to about 100 points. */
  size?: ImageSize;
  /** What it shows, for screen readers. */
  label?: string;
  fit?: "cover" | "contain";
  /** Shown while there is no picture. */
  placeholder?: ReactNode;
  /** Gives the frame its size. */
  style: StyleProp<ViewStyle>;
};

export function Photo({ id, size = "full", label, fit = "cover", placeholder, style }: PhotoProps) {
  const t = useTexts(photoTexts);
  const session = useSession();
  const backgroundColor = useTheme().colours.line;
  const { data: uri, isError } = useQuery({
    queryKey: ["photo", id, size],
    queryFn: () => loadPhoto(session, id, size),
    // The phone may have its own copy, and an image never changes.
    networkMode: "always",
    refetchOnReconnect: true,
    staleTime: Infinity,
  });

  return (
    <View
      accessible
      role="img"
      aria-label={isError ? t("unavailable") : (label ?? t("photo"))}
      style={[styles.frame, { backgroundColor }, style]}
    >
      {uri && (
        <Image
          source={{ uri }}
          resizeMode={fit}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
      {!uri && (placeholder ?? (isError && <Icon icon={ImageOff} colour="muted" />))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", borderRadius: 12, overflow: "hidden" },
});
