import { Modal, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import type { StandInTools } from "./standInTools";

/** Where the stand-ins show the dialogs and pickers that a phone's system would. */
export function SystemDialog({ tools }: { tools: StandInTools }) {
  const { content } = useStore(tools.systemDialog);
  if (!content) return null;
  return (
    <Modal transparent>
      <View style={styles.backdrop}>
        <View testID="systemDialog" style={styles.dialog}>
          {content}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: "center", padding: 32, backgroundColor: "#00000088" },
  dialog: { gap: 12, padding: 20, borderRadius: 16, backgroundColor: "white" },
});
