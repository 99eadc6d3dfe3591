export type TypedNumber =
  { value: number } | { problem: "notANumber" | "ambiguous" | "outOfRange" };

/** Reads a number as people type it, with a comma or a point before its decimals. */
export function parseTypedNumber(text: string, range: { min: number; max: number }): TypedNumber {
  // A space between digits can only set off thousands. "1 5" may be a slip for 1.5, and is not 15.
  if (/\d\s+(?!\d{3}\b)\d/.test(text)) return { problem: "notANumber" };
  const digits = text.replace(/\s/g, "").replace(",", ".");
  if (!/^(\d+\.?\d*|\.\d+)$/.test(digits)) return { problem: "notANumber" };

  // "1,500" is fifteen hundred to some and one and a half to others. The range often tells which.
  const mayBeThousands = /^[1-9]\d{0,2}\.\d{3}$/.test(digits);
  const readings = mayBeThousands ? [digits, digits.replace(".", "")] : [digits];
  const [value, otherValue] = readings
    .map(Number)
    .filter((reading) => reading >= range.min && reading <= range.max);
  if (value === undefined) return { problem: "outOfRange" };
  return otherValue === undefined ? { value } : { problem: "ambiguous" };
}
