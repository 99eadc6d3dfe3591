/** SQLite has no boolean, so both engines store 0 or 1. */
export type Flag = 0 | 1;

export function toFlag(value: boolean): Flag {
  return value ? 1 : 0;
}

/** How many rows or keys one statement may carry, well inside both engines' parameter limits. */
export const ROWS_PER_STATEMENT = 1000;
