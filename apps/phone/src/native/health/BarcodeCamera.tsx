import { CameraView, useCameraPermissions, type BarcodeSettings } from "expo-camera";
import { useEffect } from "react";
import { useIsInForeground } from "../../data/hooks";
import type { BarcodeCameraProps } from "../../device/health";

const FOOD_BARCODES: BarcodeSettings = { barcodeTypes: ["ean13", "ean8", "upc_a", "upc_e"] };

export function BarcodeCamera({ onScan, whenDenied }: BarcodeCameraProps) {
  const [permission, , readPermission] = useCameraPermissions({ request: true });
  const isDenied = permission?.granted === false;
  const isInForeground = useIsInForeground();
  // The athlete may come back from the system's settings having allowed it.
  useEffect(() => {
    if (isDenied && isInForeground) void readPermission();
  }, [isDenied, isInForeground, readPermission]);

  if (!permission) return null;
  if (isDenied) return whenDenied;
  return (
    <CameraView
      barcodeScannerSettings={FOOD_BARCODES}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={{ height: 220 }}
    />
  );
}
