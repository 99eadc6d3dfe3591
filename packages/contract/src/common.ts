import { isTimeZone } from "@stomp/rules/time";
import { MINUTES_PER_DAY } from "@stomp/rules/wallClock";
import * as z from "zod";

const YEAR_2100_MS = Date.UTC(2100, 0, 1);

type Range = { min: number; max: number };

export const id = z.uuid().toLowerCase();
export const byId = z.object({ id });
export const day = z.iso.date();
/** Monday is 0. */
export const weekday = z.int().min(0).max(6);
export const minuteOfDay = z.int().min(0).lt(MINUTES_PER_DAY);
export const instantMs = z.int().min(0).max(YEAR_2100_MS);
export const timeZone = z.string().max(64).refine(isTimeZone, "Unknown time zone");
export const position = z.object({
  lat: z.number().min(-89).max(89),
  lon: z.number().min(-180).max(180),
});

/** Text that a person typed. PostgreSQL cannot store the NUL character. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((value) => !value.includes("\0"), "Contains a NUL character");
}

export function numberIn({ min, max }: Range): z.ZodNumber {
  return z.number().min(min).max(max);
}

export function integerIn({ min, max }: Range): z.ZodInt {
  return z.int().min(min).max(max);
}

/** A number in a URL, where it travels as text. */
export function queryNumber(min: number, max: number) {
  return z.coerce.number<number>().min(min).max(max);
}

export const pageQuery = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}_[\w-]{1,64}$/, "Not a cursor from this server")
    .optional(),
});

export const pageById = pageQuery.extend({ id });

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** A reply that says only that the request was carried out. */
export const done = z.object({});
