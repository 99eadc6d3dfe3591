import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useAppNavigation } from "../../navigation/navigation";
import { useRecording } from "./useRecording";

/** Leaves for Home once the recording is saved or discarded, here or from the watch. */
export function useHomeWhenGone(): void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isGone = useRecording() === null;
  useEffect(() => {
    if (isGone && isFocused) navigation.popTo("Tabs", { screen: "Home" });
  }, [navigation, isGone, isFocused]);
}
