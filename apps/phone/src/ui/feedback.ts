import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import type { HapticKind, Question } from "../device/base";
import { useDevice } from "../device/context";
import { commonTexts } from "../i18n/commonTexts";
import { useTexts } from "../i18n/wording";
import { useTheme } from "./theme";

export function useHaptics(): (kind: HapticKind) => void {
  const { haptics } = useDevice();
  const { hasHaptics } = useTheme();
  return (kind) => hasHaptics && haptics.play(kind);
}

/** Asks in the system's own dialog. */
export function useConfirm(): (
  question: Omit<Question, "cancelLabel"> & { cancelLabel?: string },
) => Promise<boolean> {
  const { dialogs } = useDevice();
  const common = useTexts(commonTexts);
  return (question) => dialogs.confirm({ cancelLabel: common("cancel"), ...question });
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const common = useTexts(commonTexts);
  const confirm = useConfirm();
  return () =>
    confirm({
      title: common("discardTitle"),
      confirmLabel: common("discard"),
      cancelLabel: common("keepEditing"),
      isDestructive: true,
    });
}

/** Asks before unsaved changes are left behind. Returns the way back for after a save. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
    navigation.goBack();
  };
}
