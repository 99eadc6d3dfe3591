import { useStore } from "zustand";
import type { SharedItem } from "../../device/media";
import { Panel, Toggle, type ControlsProps } from "./parts";

export function MediaControls({ device: { photoPicker, shareSheet } }: ControlsProps) {
  const { cameraPermission } = photoPicker;
  const shared = useStore(shareSheet.lastShared);
  return (
    <Panel title="Camera and sharing">
      <Toggle
        label="Camera allowed"
        isOn={useStore(cameraPermission.state)}
        onChange={cameraPermission.set}
      />
      {shared?.name && <button onClick={() => download(shared)}>Shared: {shared.name}</button>}
      {shared && !shared.name && <p>Shared: {shared.content}</p>}
    </Panel>
  );
}

function download({ name, mimeType, content }: SharedItem): void {
  const part = typeof content === "string" ? content : new Uint8Array(content);
  const href = URL.createObjectURL(new Blob([part], { type: mimeType }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
