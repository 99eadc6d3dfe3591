const WIDE_VALUE_FLAG = 0b001;
const CONTACT_FLAGS = 0b110;
const CONTACT_LOST = 0b100;

/** Reads Bluetooth's Heart Rate Measurement. Null where the strap has no pulse to report. */
export function heartRateOfMeasurement([flags = 0, low = 0, high = 0]: Uint8Array): number | null {
  if ((flags & CONTACT_FLAGS) === CONTACT_LOST) return null;
  const bpm = flags & WIDE_VALUE_FLAG ? low + high * 256 : low;
  return bpm > 0 ? bpm : null;
}
