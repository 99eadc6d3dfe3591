import { openApp, type Phone } from "@stomp/dev/testing/phone";
import { travel } from "@stomp/dev/testing/recording";
import { openFromMenu, press, see, toggle, type } from "@stomp/dev/testing/screen";
import { readActivePlan } from "@stomp/phone/src/features/plans/activePlan";
import { trackFrom } from "@stomp/rules/testing/tracks";
import { addDays, DAY_MS } from "@stomp/rules/time";
import { screen } from "@testing-library/react-native";

/** Five minutes and ten seconds. */
const openingWalk = trackFrom().east(465, 1.5).build();

/** Ends on a whole week of the plan, whichever weekday it is today. */
async function startPlan(longestKm = "10", weeklyKm = "24") {
  await openFromMenu("Running plan");
  await press("Make a plan");
  await type("Longest run", longestKm);
  await type("In a week", weeklyKm);
  await press("Start plan");
  await press("Later");
}

async function startWalkRun() {
  await startPlan("0", "0");
  await press("Walk-run");
  await press("Start session");
  await see("Pause");
}

async function sessionsOn({ session }: Phone) {
  return (await readActivePlan(session))!.sessions;
}

test("marking a session as pain shortens the next 7 days by 30%", async () => {
  const phone = await openApp();
  await startPlan();
  const before = await sessionsOn(phone);

  await press("Long run");
  await press("Pain");
  await see("Undo");
  await press("Back");
  await press("Later");

  const after = await sessionsOn(phone);
  const painDay = after.find(({ status }) => status === "pain")!.day;
  const shareOn = (day: string) => (day > painDay && day <= addDays(painDay, 7) ? 0.7 : 1);
  expect(after.map(({ distanceM }) => distanceM)).toEqual(
    before.map(({ day, distanceM }) => Math.round(distanceM * shareOn(day))),
  );
  expect(await screen.findAllByText(/30% shorter after pain/)).toHaveLength(3);
});

test("undoing a mark restores the plan, also offline", async () => {
  const phone = await openApp();
  await startPlan();
  const before = await sessionsOn(phone);
  await phone.setOnline(false);
  await press("Long run");
  await press("Missed");
  await see(/^Moved to Mon/);

  await press("Undo");
  await see("How did it go?");

  expect(await sessionsOn(phone)).toEqual(before);
});

test("a goal that is too soon offers the earliest date that works", async () => {
  await openApp();
  await openFromMenu("Running plan");
  await press("Make a plan");
  await press("Goal");
  await press("Marathon");

  await press("Use that date");

  expect(await see("Start plan")).toBeOnTheScreen();
});

test("Home shows the plan's next session", async () => {
  await openApp();
  await startPlan("0", "0");

  await press("Back");
  await press("Back");

  expect(await see("Walk-run · 26 min")).toBeOnTheScreen();
});

test("a started session is guided by screen and voice", async () => {
  const phone = await openApp();
  await startWalkRun();

  await travel(phone, openingWalk);

  expect(await see("Run · 1 of 7")).toBeOnTheScreen();
  expect(phone.device.voice.spoken.getState()).toContain("Run. 1 of 7. 1 minute.");
});

test("the guide keeps its place through a restart with no screen mounted", async () => {
  const phone = await openApp();
  await startWalkRun();
  await travel(phone, openingWalk);
  await see("Run · 1 of 7");

  await phone.restart();
  await phone.device.location.travel(trackFrom(openingWalk.fixes.at(-1)).east(140, 2).build());

  expect(phone.device.voice.spoken.getState()).toContain("Walk. 1 of 7. 1 minute 30 seconds.");
});

test("AI cards are asked for only after the athlete agrees", async () => {
  await openApp();
  await openFromMenu("Insights");
  await see("AI insights");
  expect(screen.queryByText("AI cards appear once you have run.")).toBeNull();

  await toggle("AI insights");

  expect(await see("AI cards appear once you have run.")).toBeOnTheScreen();
});

async function openPlanAfterTrial() {
  const phone = await openApp();
  await startPlan();
  await press("Back");
  await phone.tools.moveClockTo(phone.device.clock.nowMs() + 15 * DAY_MS);
  await press("Running plan");
}

test("after the trial a running plan opens the subscription screen", async () => {
  await openPlanAfterTrial();

  expect(await see("Full access has ended")).toBeOnTheScreen();
});

test("History still opens once full access has ended", async () => {
  await openPlanAfterTrial();
  await see("Full access has ended");
  await press("Back");

  await press("History");

  expect(await see("Record your first run to claim cells.")).toBeOnTheScreen();
});
