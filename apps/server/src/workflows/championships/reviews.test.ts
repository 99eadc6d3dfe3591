import { runOf, startChampionship } from "@stomp/dev/testing/championships";
import { uploadPhoto } from "@stomp/dev/testing/photos";
import { NOT_FOUND } from "@stomp/dev/testing/socialServer";
import { START_MS } from "@stomp/rules/testing/tracks";
import { describe, expect, test } from "vitest";

function drive() {
  const track = runOf(2400, 0, 12);
  track.fixes[100]!.accuracyM = 80;
  return track;
}

async function flaggedEntry(details = {}) {
  const event = await startChampionship();
  const athlete = await event.addEntrant(details);
  const activity = await athlete.upload(drive());
  const photoId = await uploadPhoto(athlete);
  await athlete.submit(photoId);
  const { id: reviewId } = await event.readFirstReview();
  return { ...event, athlete, photoId, reviewId, activityId: activity.id };
}

async function flaggedActivity() {
  const event = await startChampionship();
  const athlete = await event.addEntrant();
  const { id } = await athlete.upload(drive());
  const request = () => athlete.championships.reviews.requestForActivity({ id, text: "Downhill" });
  await request();
  const edit = (details) => athlete.api.activities.edit({ id, sport: "run", ...details });
  return { ...event, athlete, request, edit };
}

describe("a flagged entry", () => {
  test("shows the moderator its reasons and photo", async () => {
    const { reviews, reviewId: id, photoId } = await flaggedEntry();

    expect(await reviews.get({ id })).toMatchObject({
      activities: [{ reasons: ["vehicleSpeed"] }],
      submissions: [{ photoId }],
    });
  });

  test("shows the moderator its track, excluded points and speeds", async () => {
    const { reviews, reviewId: id, activityId } = await flaggedEntry();

    const recording = await reviews.getRecording({ id, activityId });

    expect(recording.sketch).toHaveLength(1);
    expect(recording.excluded).toHaveLength(1);
    expect(recording.speeds[0]?.speedMps).toBeCloseTo(12, 0);
  });

  test("opens none of the athlete's other tracks", async () => {
    const { reviews, reviewId, athlete } = await flaggedEntry();
    const { id: activityId } = await athlete.upload(runOf(1000, -5));

    await expect(reviews.getRecording({ id: reviewId, activityId })).rejects.toMatchObject(
      NOT_FOUND,
    );
  });

  test("shows its photo to moderators only", async () => {
    const { host, addEntrant, photoId } = await flaggedEntry();

    expect((await host.fetch(`/media/${photoId}`)).status).toBe(200);
    expect((await (await addEntrant()).fetch(`/media/${photoId}`)).status).toBe(404);
  });

  test("hides its track and photo again once it is decided", async () => {
    const { host, reviews, decide, reviewId, activityId, photoId } = await flaggedEntry();

    await decide("valid");

    await expect(reviews.getRecording({ id: reviewId, activityId })).rejects.toMatchObject(
      NOT_FOUND,
    );
    expect((await host.fetch(`/media/${photoId}`)).status).toBe(404);
  });

  test("cannot be reviewed by its own athlete", async () => {
    const { athlete, reviewId } = await flaggedEntry({ role: "organiser" });
    const { reviews } = athlete.championships;

    expect((await reviews.list({})).items).toEqual([]);
    await expect(
      reviews.decide({ id: reviewId, decision: "valid", text: "Fine" }),
    ).rejects.toMatchObject(NOT_FOUND);
  });

  test("leaves the standings when rejected, and its athlete is told why", async () => {
    const { athlete, decide, listStandings } = await flaggedEntry();

    await decide("rejected", "That was a car");

    expect(await listStandings()).toEqual([]);
    expect((await athlete.readEntry())?.review).toMatchObject({
      note: "That was a car",
      canAppeal: true,
    });
    expect(await athlete.listNews()).toContainEqual(expect.objectContaining({ state: "rejected" }));
  });

  test("can appeal once", async () => {
    const { id, athlete, decide } = await flaggedEntry();
    const appeal = () => athlete.championships.appeal({ id, text: "Look again" });
    await decide("rejected");
    await appeal();

    await decide("rejected");

    await expect(appeal()).rejects.toMatchObject({ code: "NO_APPEAL" });
  });

  test("cannot win its appeal by deleting the evidence", async () => {
    const { id, athlete, decide, activityId } = await flaggedEntry();
    await decide("rejected");
    await athlete.championships.appeal({ id, text: "Look again" });

    await athlete.api.activities.delete({ id: activityId });
    await athlete.submit();

    expect((await athlete.readEntry())?.state).toBe("flagged");
  });

  test("leaves the queue when the championship is cancelled", async () => {
    const { id, organiser, reviews } = await flaggedEntry();

    await organiser.cancel({ id });

    expect((await reviews.list({})).items).toEqual([]);
  });
});

describe("a flagged activity", () => {
  test("scores once a moderator clears it", async () => {
    const { athlete, decide } = await flaggedActivity();

    await decide("valid");

    expect((await athlete.api.account.get()).xp).toBeGreaterThan(24);
    expect((await athlete.readEntry())?.score).toBe(2400);
  });

  test("stays cleared when it is renamed", async () => {
    const { decide, edit } = await flaggedActivity();
    await decide("valid");

    expect((await edit({ title: "Downhill" })).status).toBe("saved");
  });

  test("is judged afresh when its cuts change", async () => {
    const { decide, edit } = await flaggedActivity();
    await decide("valid");

    expect((await edit({ cuts: [{ fromMs: START_MS, toMs: START_MS + 5000 }] })).status).toBe(
      "flagged",
    );
  });

  test("stays rejected whatever is edited", async () => {
    const { decide, edit } = await flaggedActivity();
    await decide("rejected");

    expect((await edit({ sport: "cycle" })).status).toBe("rejected");
  });

  test("can appeal once", async () => {
    const { decide, request } = await flaggedActivity();
    await decide("rejected");
    await request();

    await decide("rejected");

    await expect(request()).rejects.toMatchObject({ code: "NO_APPEAL" });
  });

  test("is queued once however often its athlete asks", async () => {
    const { request, reviews } = await flaggedActivity();

    await request();

    expect((await reviews.list({})).items).toHaveLength(1);
  });

  test("notifies the moderators once however often its athlete asks", async () => {
    const { request, host } = await flaggedActivity();

    await request();

    const { items } = await host.api.notifications.list({});
    expect(items).toMatchObject([{ kind: "reviewRequested", count: 1 }]);
  });

  test("notifies the moderators again on appeal", async () => {
    const { decide, request, host } = await flaggedActivity();
    await decide("rejected");

    await request();

    const { items } = await host.api.notifications.list({});
    expect(items).toMatchObject([{ kind: "reviewRequested", count: 2 }]);
  });

  test("leaves the queue when an edit lifts its flag", async () => {
    const { edit, reviews } = await flaggedActivity();

    await edit({ sport: "cycle" });

    expect((await reviews.list({})).items).toEqual([]);
  });
});
