import { stepDayId } from "@stomp/contract/health/schemas";
import { signedInPhone, type Phone } from "@stomp/dev/testing/phone";
import { press, see } from "@stomp/dev/testing/screen";
import { sumOf } from "@stomp/rules/lists";
import { addDays, HOUR_MS, utcDay } from "@stomp/rules/time";
import { saveEntry } from "../../data/entries";
import { listRecords } from "../../data/records";
import { storeSteps } from "./countSteps";

/** It is noon in UTC, and the phone counted 4,200 steps at 01:00. */
async function phoneAfterWalk(): Promise<Phone> {
  const phone = await signedInPhone();
  const midnightMs = Date.parse(addDays(utcDay(phone.device.clock.nowMs()), 1));
  await phone.tools.moveClockTo(midnightMs + 12 * HOUR_MS);
  phone.device.stepCounter.addSteps(4200, midnightMs + HOUR_MS);
  return phone;
}

async function readCounter({ device, session }: Phone) {
  await device.stepCounter.requestAccess();
  await storeSteps(session);
}

test("allowing the step counter shows today's steps", async () => {
  await (await phoneAfterWalk()).show();
  await press("steps");

  await press("Allow");

  expect(await see("4,200 steps")).toBeOnTheScreen();
});

test("Home shows the larger of the phone's and the health store's steps", async () => {
  const phone = await phoneAfterWalk();
  const day = utcDay(phone.device.clock.nowMs());
  await readCounter(phone);
  await saveEntry(phone.session, "steps", stepDayId(day, "health"), {
    day,
    source: "health",
    steps: 5000,
  });

  await phone.show();

  expect(await see("5,000 steps, 50% of the goal")).toBeOnTheScreen();
});

test("steps that fall on another day after a flight are not counted on both", async () => {
  const phone = await phoneAfterWalk();
  await readCounter(phone);

  phone.tools.locale.timeZone = "America/Sao_Paulo";
  await readCounter(phone);

  expect(sumOf(await listRecords(phone.session.db, "steps"), ({ body }) => body.steps)).toBe(4200);
});
