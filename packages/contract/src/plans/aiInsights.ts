import * as z from "zod";
import { LANGUAGES } from "../account/preferences";
import { day } from "../common";

export const aiWording = z.object({
  language: z.enum(LANGUAGES),
  distanceUnit: z.enum(["km", "mi"]),
});
export type AiWording = z.infer<typeof aiWording>;

export const aiCards = z
  .array(
    z.object({
      title: z.string().min(1).max(80),
      body: z.string().min(1).max(400),
      /** The model only names the total that a card rests on. The app shows the real figures. */
      restsOn: z.enum(["distanceM", "longestM", "runCount", "trainingLoad"]),
    }),
  )
  .max(3);
export type AiCard = z.infer<typeof aiCards>[number];

export const aiInsights = z.object({
  cards: aiCards,
  /** The oldest first. */
  weeks: z.array(
    z.object({
      to: day,
      runCount: z.int(),
      distanceM: z.number(),
      longestM: z.number(),
      trainingLoad: z.number(),
    }),
  ),
});
export type AiInsights = z.infer<typeof aiInsights>;
