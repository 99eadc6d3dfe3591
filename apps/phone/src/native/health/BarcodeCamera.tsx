import { CameraView, useCameraPermissions, type BarcodeSettings } from "expo-camera";
import type { BarcodeCameraProps } from "../../device/health";

const FOOD_BARCODES: BarcodeSettings = { barcodeTypes: ["ean13", "ean8", "upc_a", "upc_e"] };

export function BarcodeCamera({ onScan, whenDenied }: BarcodeCameraProps) {
  const [permission] = useCameraPermissions({ request: true });
  if (!permission) return null;
  if (!permission.granted) return whenDenied;
  return (
    <CameraView
      barcodeScannerSettings={FOOD_BARCODES}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={{ height: 220 }}
    />
  );
}
