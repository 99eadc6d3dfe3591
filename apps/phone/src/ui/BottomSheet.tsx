import type { ReactNode } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { commonTexts } from "../i18n/commonTexts";
import { useTexts } from "../i18n/wording";
import { IsOnCardContext } from "./surface";
import { Text } from "./Text";
import { useTheme } from "./theme";

type BottomSheetProps = { title: string; onClose(): void; children: ReactNode };

/** A short list of choices, open while it is mounted. Forms get a sheet of the navigator instead. */
export function BottomSheet({ title, onClose, children }: BottomSheetProps) {
  const common = useTexts(commonTexts);
  const { colours } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View style={styles.backdrop}>
        <Pressable
          role="button"
          aria-label={common("close")}
          onPress={onClose}
          style={styles.outside}
        />
        <View style={[styles.sheet, { backgroundColor: colours.card, paddingBottom: bottom + 8 }]}>
          <Text variant="heading" style={styles.title}>
            {title}
          </Text>
          <ScrollView keyboardShouldPersistTaps="handled">
            <IsOnCardContext value>{children}</IsOnCardContext>
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: "#00000088" },
  outside: { flex: 1 },
  sheet: { maxHeight: "75%", borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  title: { flexShrink: 0, padding: 16, paddingTop: 20 },
});
