import { timeZonePreference } from "@stomp/contract/account/preferences";
import type { Workout } from "@stomp/contract/schedule/schemas";
import { openApp, signedInPhone, type Phone } from "@stomp/dev/testing/phone";
import { pick } from "@stomp/dev/testing/pickers";
import { openFromMenu, press, see, toggle, type } from "@stomp/dev/testing/screen";
import { addDays, utcDay } from "@stomp/rules/time";
import { waitFor } from "@testing-library/react-native";
import { deleteEntry } from "../../data/entries";
import { recorderOf } from "../recording/recorder";
import { saveWorkout } from "./workouts";

const dayIn = ({ device }: Phone, dayCount: number) =>
  addDays(utcDay(device.clock.nowMs()), dayCount);

/** A run at 18:00 in two days, with a reminder half an hour before. */
function planRun(phone: Phone, overrides: Partial<Workout> = {}, id = phone.device.newId()) {
  const run = {
    sport: "run",
    title: "",
    distanceM: null,
    minuteOfDay: 18 * 60,
    reminderMin: 30,
  } as const;
  return saveWorkout(phone.session, id, {
    ...run,
    day: dayIn(phone, 2),
    weekdays: [],
    ...overrides,
  });
}

function expectReminderTimes({ device }: Phone, times: object[]) {
  return waitFor(() =>
    expect(device.notifier.listReminders().map(({ when }) => when)).toEqual(times),
  );
}

async function logRide(minutes: string) {
  await openFromMenu("Schedule");
  await press("Log activity");
  await press("Sport");
  await press("Ride");
  await type("Duration", minutes);
  await type("Distance (optional)", "20");
  await press("Save");
}

test("a scheduled workout is the next one on Home", async () => {
  const phone = await openApp();

  await press("Plan your next workout");
  await press("Add workout");
  await type("Name (optional)", "Tempo run");
  await type("Distance (optional)", "8");
  await pick("Day", dayIn(phone, 1));
  await pick("Time", "18:30");
  await press("Save");
  await press("Back");

  expect(await see("Tempo run · 8 km")).toBeOnTheScreen();
  expect(await see("Tomorrow 18:30")).toBeOnTheScreen();
});

test("Home's next workout opens the Schedule on its day", async () => {
  const phone = await signedInPhone();
  await planRun(phone, { title: "Hill repeats", day: dayIn(phone, 20) });
  await phone.show();

  await press("Hill repeats");

  expect(await see("18:00")).toBeOnTheScreen();
});

test("a logged activity shows in the Schedule as done", async () => {
  const phone = await signedInPhone();
  await phone.tools.moveClockTo(Date.parse(`${dayIn(phone, 1)}T12:00Z`));
  await phone.show();

  await logRide("50");

  expect(await see("Ride · 20 km")).toBeOnTheScreen();
  expect(await see(/ · Done$/)).toBeOnTheScreen();
});

test("a reminder keeps its time on the clock after a flight", async () => {
  const phone = await signedInPhone();
  await planRun(phone);
  await expectReminderTimes(phone, [{ atMs: Date.parse(`${dayIn(phone, 2)}T17:30Z`) }]);

  phone.device.foreground.set(false);
  phone.tools.locale.timeZone = "America/Sao_Paulo";
  phone.device.foreground.set(true);

  await expectReminderTimes(phone, [{ atMs: Date.parse(`${dayIn(phone, 2)}T17:30-03:00`) }]);
});

test("a weekly workout's reminders repeat by the phone's clock", async () => {
  const phone = await signedInPhone();

  await planRun(phone, { weekdays: [0] });

  await expectReminderTimes(phone, [{ weekday: 1, hour: 17, minute: 30 }]);
});

test("a repeating reminder follows a chosen time zone that is not the phone's", async () => {
  const phone = await signedInPhone();
  await planRun(phone, { weekdays: [0], minuteOfDay: 7 * 60 });

  await phone.session.preferences.set(timeZonePreference, "Asia/Tokyo");

  await expectReminderTimes(phone, [{ weekday: 0, hour: 21, minute: 30 }]);
});

test("of 70 reminders only the 64 soonest are pending", async () => {
  const phone = await signedInPhone();
  await phone.setOnline(false);
  const days = Array.from({ length: 70 }, (_, index) => dayIn(phone, index + 1));

  for (const day of days) await planRun(phone, { day });

  await expectReminderTimes(
    phone,
    days.slice(0, 64).map((day) => ({ atMs: Date.parse(`${day}T17:30Z`) })),
  );
});

test("deleting a workout cancels its reminder", async () => {
  const phone = await signedInPhone();
  await planRun(phone, {}, "run");
  await expectReminderTimes(phone, [expect.anything()]);

  await deleteEntry(phone.session, "workout", "run");

  await expectReminderTimes(phone, []);
});

test("water reminders come through the chosen hours of each day", async () => {
  const phone = await openApp();
  await openFromMenu("Schedule");
  await press("Reminders");

  await toggle("Drink water");
  await pick("Until", "13:00");

  const hours = () => new Set(phone.device.notifier.listReminders().map(({ when }) => when.hour));
  await waitFor(() => expect(hours()).toEqual(new Set([9, 11, 13])));
});

test("a ride logged by hand earns XP and captures nothing", async () => {
  const phone = await openApp();

  await logRide("50");
  await see("Saved to History");
  await phone.sync();

  expect((await phone.session.api.activities.list({})).items).toMatchObject([
    {
      source: "manual",
      distanceM: 20_000,
      movingS: 3000,
      xp: { total: 200 },
      cells: { captured: 0 },
    },
  ]);
});

test("correcting a logged ride leaves one activity with the new distance", async () => {
  const phone = await openApp();
  await logRide("50");
  await press("Back");
  await press("History");
  await press("20.00 km");

  await press("Change time or distance");
  await type("Distance (optional)", "22");
  await press("Save");
  await see("22.00 km");
  await phone.sync();

  expect((await phone.session.api.activities.list({})).items).toMatchObject([
    { distanceM: 22_000 },
  ]);
});

test("a logged activity that would end in the future is refused", async () => {
  await openApp();

  await logRide("90");

  expect(await see("It would end in the future. Pick an earlier start.")).toBeOnTheScreen();
});

test("logging today's strength workout from Home completes it", async () => {
  const phone = await signedInPhone();
  await phone.tools.moveClockTo(Date.parse(`${dayIn(phone, 1)}T12:00Z`));
  await planRun(phone, { sport: "strength", day: dayIn(phone, 0) });
  await phone.show();

  await press("Log");
  await type("Duration", "45");
  await press("Save");

  expect(await see("Plan your next workout")).toBeOnTheScreen();
  expect(await see("45:00")).toBeOnTheScreen();
});

test("Start on Home records today's workout in its sport", async () => {
  const phone = await signedInPhone();
  await planRun(phone, { sport: "hike", day: dayIn(phone, 0) });
  const recordedSports = new Set<string>();
  recorderOf(phone.session).follow(({ sport }) => recordedSports.add(sport));
  await phone.show();

  await press("Start");

  await waitFor(() => expect(recordedSports).toEqual(new Set(["hike"])));
});
