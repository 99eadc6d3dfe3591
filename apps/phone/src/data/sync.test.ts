import { accentPreference } from "@stomp/contract/account/preferences";
import { activityDetails } from "@stomp/contract/activities/schemas";
import { signedInPhone, type Phone } from "@stomp/dev/testing/phone";
import { HOME, trackFrom } from "@stomp/rules/testing/tracks";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@stomp/rules/time";
import {
  deleteActivity,
  editActivity,
  loadTrack,
  saveActivity,
} from "../features/activities/localActivities";
import { listOutbox } from "./outbox";
import { findRecord, listRecords } from "./records";
import { retryDelayMs } from "./sync";

async function saveRun({ session, device }: Phone, startsInMs = -HOUR_MS) {
  const id = device.newId();
  const track = trackFrom(HOME, device.clock.nowMs() + startsInMs)
    .east(1000)
    .build();
  await saveActivity(session, {
    id,
    track,
    source: "gps",
    timeZone: "UTC",
    details: activityDetails.parse({ sport: "run" }),
  });
  return id;
}

const activityOn = ({ session }: Phone, id: string) => findRecord(session.db, "activity", id);
const sentActivities = async ({ session }: Phone) => (await session.api.activities.list({})).items;

async function twoPhones() {
  const first = await signedInPhone();
  return [first, await signedInPhone({ email: first.email })];
}

async function reconnect(phone: Phone) {
  await phone.setOnline(true);
  await phone.sync();
}

test("a run saved offline is queued, survives a restart and is sent on connecting", async () => {
  const phone = await signedInPhone();
  await phone.setOnline(false);
  const id = await saveRun(phone);
  await phone.restart();
  expect((await activityOn(phone, id)).syncState).toBe("queued");

  await reconnect(phone);

  expect((await activityOn(phone, id)).syncState).toBe("synced");
});

test("an upload whose reply is lost counts once", async () => {
  const phone = await signedInPhone();
  const { fetch } = phone.tools;
  phone.tools.fetch = async (url, init) => {
    const response = await fetch(url, init);
    if (url.endsWith("/activities")) throw new TypeError("Network request failed");
    return response;
  };
  await saveRun(phone);
  await phone.sync();

  phone.tools.fetch = fetch;
  await phone.sync();

  expect(await sentActivities(phone)).toHaveLength(1);
  expect(await listOutbox(phone.session.db)).toEqual([]);
});

test("a new phone gets an activity back, track and all", async () => {
  const old = await signedInPhone();
  const id = await saveRun(old);
  await old.sync();

  const fresh = await signedInPhone({ email: old.email });

  expect((await activityOn(fresh, id)).body.distanceM).toBe(1000);
  expect(await loadTrack(fresh.session, id)).toEqual(await loadTrack(old.session, id));
});

test("a refused item keeps its reason and blocks nothing behind it", async () => {
  const phone = await signedInPhone();
  await phone.setOnline(false);
  await saveRun(phone, DAY_MS);
  await saveRun(phone);

  await reconnect(phone);

  expect(await listOutbox(phone.session.db)).toMatchObject([
    { refusal: expect.stringContaining("future") },
  ]);
  expect(await sentActivities(phone)).toHaveLength(1);
});

test("the later edit wins, though it reached the server first", async () => {
  const [early, late] = await twoPhones();
  await early.setOnline(false);
  await early.session.preferences.set(accentPreference, "sky");
  await late.tools.moveClockTo(late.device.clock.nowMs() + MINUTE_MS);
  await early.tools.moveClockTo(0);
  await late.session.preferences.set(accentPreference, "coral");
  await late.sync();

  await reconnect(early);

  expect(early.session.preferences.get(accentPreference)).toBe("coral");
});

test("an edit made offline cannot revive an activity deleted on another phone", async () => {
  const [editor, deleter] = await twoPhones();
  const id = await saveRun(editor);
  await editor.sync();
  await editor.setOnline(false);
  await editActivity(editor.session, (await activityOn(editor, id)).body, {
    title: "Harbour loop",
  });
  await deleteActivity(deleter.session, id);
  await deleter.sync();

  await reconnect(editor);

  expect(await activityOn(editor, id)).toBeNull();
});

test("a run deleted before it was ever sent leaves nothing queued", async () => {
  const phone = await signedInPhone();
  await phone.setOnline(false);
  await deleteActivity(phone.session, await saveRun(phone));

  await reconnect(phone);

  expect(await listOutbox(phone.session.db)).toEqual([]);
});

test("the next account on a phone neither sees nor uploads what the last one left", async () => {
  const phone = await signedInPhone();
  await phone.setOnline(false);
  await saveRun(phone);
  await phone.core.auth.signOut();
  await phone.setOnline(true);

  await phone.signIn();

  expect(await listRecords(phone.session.db, "activity")).toEqual([]);
  expect(await sentActivities(phone)).toEqual([]);
});

test("the wait between tries doubles up to five minutes", () => {
  expect([1, 2, 3, 20].map(retryDelayMs)).toEqual([2000, 4000, 8000, 5 * MINUTE_MS]);
});
