import type { ChosenFile } from "@stomp/phone/src/device/imports";
import { Button, Text } from "react-native";
import { useStore, type StoreApi } from "zustand";

type FilePickerProps = { stored: StoreApi<ChosenFile[]>; onPick(files: ChosenFile[]): void };

export function FilePicker({ stored, onPick }: FilePickerProps) {
  const files = useStore(stored);
  return (
    <>
      {files.length === 0 && (
        <Text>Put files on the phone with the controls beside the preview.</Text>
      )}
      {files.slice(-5).map((file, index) => (
        <Button key={index} title={file.name} onPress={() => onPick([file])} />
      ))}
      {files.length > 1 && <Button title="All files" onPress={() => onPick(files)} />}
      <Button title="Cancel" color="grey" onPress={() => onPick([])} />
    </>
  );
}
