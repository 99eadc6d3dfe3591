/** A change as "+0.4 kg" or "−0.4 kg". One that rounds to nothing has no sign. */
export function signed(change: number, formatSize: (size: number) => string): string {
  const size = formatSize(Math.abs(change));
  if (size === formatSize(0)) return size;
  return `${change < 0 ? "−" : "+"}${size}`;
}
