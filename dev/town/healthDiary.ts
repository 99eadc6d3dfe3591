import type { Meal } from "@stomp/contract/nutrition/schemas";
import type { RecordBody, RecordKind } from "@stomp/contract/records";
import { stepDayId, MOODS } from "@stomp/contract/health/schemas";
import type { WireRecord } from "@stomp/contract/sync/endpoints";
import { daysOf, lastDays } from "@stomp/rules/calendar";
import { seededRandom } from "@stomp/rules/seededRandom";
import { daysBetween, HOUR_MS, type Day } from "@stomp/rules/time";

const MEALS: Omit<Meal, "day" | "photoId">[] = [
  {
    slot: "breakfast",
    text: "Porridge with banana",
    items: [
      { name: "Oats", grams: 60, kcal: 233, proteinG: 10, carbG: 40, fatG: 4 },
      { name: "Milk, whole", grams: 250, kcal: 153, proteinG: 8, carbG: 12, fatG: 8 },
      { name: "Bananas, raw", grams: 120, kcal: 107, proteinG: 1, carbG: 27, fatG: 0 },
    ],
  },
  {
    slot: "lunch",
    text: "Rice, beans, chicken",
    items: [
      { name: "Rice, white, cooked", grams: 200, kcal: 260, proteinG: 5, carbG: 56, fatG: 1 },
      { name: "Beans, black, cooked", grams: 130, kcal: 172, proteinG: 12, carbG: 31, fatG: 1 },
      { name: "Chicken, thigh, roasted", grams: 120, kcal: 278, proteinG: 28, carbG: 0, fatG: 18 },
    ],
  },
  {
    slot: "dinner",
    text: "",
    items: [
      { name: "Vegetable lasagne", grams: null, kcal: 620, proteinG: 24, carbG: 58, fatG: 30 },
    ],
  },
];

/** A made-up athlete's weight, steps, mood, meals and drinks for each of the days up to today. */
export function healthDiary(dayCount: number, today: Day): WireRecord[] {
  const random = seededRandom(5);
  return daysOf(lastDays(dayCount, today)).flatMap((day) => {
    const entry = <Kind extends RecordKind>(kind: Kind, id: string, body: RecordBody<Kind>) => ({
      kind,
      id,
      day,
      body,
    });
    const kg = Number(
      (78 + Math.min(daysBetween(day, today), 120) * 0.06 + random() * 0.8).toFixed(1),
    );
    return [
      entry("weight", day, { day, kg, bodyFatPct: kg - 57, source: "manual" }),
      entry("steps", stepDayId(day, "health"), {
        day,
        source: "health",
        steps: Math.round(4000 + random() * 9000),
      }),
      entry("mood", day, { day, mood: MOODS[1 + Math.floor(random() * 4)]!, note: "" }),
      ...MEALS.map((meal) => entry("meal", `${day}_${meal.slot}`, { ...meal, day, photoId: null })),
      ...[8, 11, 13, 16].map((hour) =>
        entry("drink", `${day}_${hour}`, {
          day,
          atMs: Date.parse(day) + hour * HOUR_MS,
          ml: random() < 0.3 ? 250 : 500,
        }),
      ),
    ];
  });
}
