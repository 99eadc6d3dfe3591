import { answer, press, type } from "./screen";

/** Opens a day or time field and picks "2027-03-02" or "18:30". A date-time field takes both. */
export async function pick(field: string | RegExp, ...values: string[]) {
  await press(field);
  for (const value of values) {
    await type("Picked value", value);
    await answer("OK");
  }
}
