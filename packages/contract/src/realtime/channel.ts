import type * as z from "zod";

/** A family of realtime channels with one type of event. Each has a UUID as key, such as an activity's id. */
export type Channel<Event> = { name: string; event: z.ZodType<Event> };

/** The name has only letters. */
export function defineChannel<Event>(name: string, event: z.ZodType<Event>): Channel<Event> {
  return { name, event };
}

export function addressOf({ name }: { name: string }, key: string): string {
  return `${name}:${key}`;
}
