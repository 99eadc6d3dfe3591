import type { BarcodeCameraProps } from "@stomp/phone/src/device/health";
import { Button, View } from "react-native";
import { KNOWN_BARCODE } from "./fakeFoodFacts";

export function FakeBarcodeCamera({ onScan }: BarcodeCameraProps) {
  return (
    <View
      style={{
        height: 220,
        gap: 12,
        padding: 32,
        justifyContent: "center",
        backgroundColor: "black",
      }}
    >
      <Button title="Scan a known product" onPress={() => onScan(KNOWN_BARCODE)} />
      <Button
        title="Scan an unknown product"
        color="grey"
        onPress={() => onScan("2000000000022")}
      />
    </View>
  );
}
