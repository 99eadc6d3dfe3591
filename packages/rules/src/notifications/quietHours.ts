/** Minutes since local midnight. The hours run past midnight when they end before they start. */
export type QuietHours = { isOn: boolean; fromMinute: number; untilMinute: number };

/** Hours that start and end at the same time last all day. */
export function isQuietAt(
  { isOn, fromMinute, untilMinute }: QuietHours,
  minuteOfDay: number,
): boolean {
  if (!isOn) return false;
  const hasStarted = minuteOfDay >= fromMinute;
  const hasNotEnded = minuteOfDay < untilMinute;
  return fromMinute < untilMinute ? hasStarted && hasNotEnded : hasStarted || hasNotEnded;
}
