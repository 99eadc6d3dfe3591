import { randomUUID } from "node:crypto";
import { ROLES } from "@stomp/contract/account/schemas";
import { START_MS } from "@stomp/rules/testing/tracks";
import { DAY_MS, MINUTE_MS, utcDay } from "@stomp/rules/time";
import { grantRole } from "@stomp/server/features/account/roles";
import { addIdentity } from "@stomp/server/features/auth/identities";
import { strToU8, zipSync } from "fflate";
import { vi } from "vitest";
import { gpxOf, withoutTimes } from "./activityFiles";
import { buildChampionship } from "./championshipBuilders";
import { ELIGIBLE, runOf } from "./championships";
import { goLive } from "./live";
import { chatWith, say } from "./messages";
import { uploadPhoto } from "./photos";
import { addSlot, APPLICATION, linkUp } from "./professionals";
import { pushRecord } from "./pushRecord";
import {
  befriend,
  buildEvent,
  createComment,
  createEvent,
  createGroup,
  createPost,
} from "./social";
import { buildAddress, buildProduct } from "./storeBuilders";
import type { startTestServer } from "./testServer";

type Server = Awaited<ReturnType<typeof startTestServer>>;
type Athlete = Awaited<ReturnType<Server["signIn"]>>;
type Scene = { server: Server; owner: Athlete; friend: Athlete };

/** An athlete who has every role, a friend, and one of each thing that has an id. */
export async function createBelongings(server: Server) {
  const [owner, friend] = [await signInWithEveryRole(server), await signInWithEveryRole(server)];
  await befriend(owner, friend);

  const ids: Record<string, string> = { friend: friend.id, athlete: owner.id };
  for (const add of [
    addActivities,
    addSocial,
    addChampionships,
    addShopping,
    addCare,
    addAccount,
  ]) {
    Object.assign(ids, await add({ server, owner, friend }));
  }
  return { server, owner, friend, ids };
}

async function signInWithEveryRole(server: Server): Promise<Athlete> {
  const athlete = await server.signIn({
    consents: { publicProfile: true, social: true, rankingVisible: true, healthSync: true },
  });
  for (const role of ROLES) await grantRole(server.db, athlete.id, role);
  await athlete.api.professionals.applications.apply(APPLICATION);
  return athlete;
}

async function addActivities({ server, owner }: Scene) {
  async function upload(path: string, body: BodyInit): Promise<string> {
    const response = await owner.fetch(path, { method: "POST", body });
    return (await response.json()).id;
  }

  const { id: activity } = await owner.upload(runOf(3000));
  const gpx = gpxOf(runOf(1000, 1));
  const archive = await upload("/imports", zipSync({ "run.gpx": strToU8(gpxOf(runOf(100, 1))) }));
  await vi.waitUntil(
    async () => (await owner.api.imports.get({ id: archive })).state === "done",
    MINUTE_MS,
  );
  return {
    activity,
    archive,
    privateRoute: await upload("/imports/routes", withoutTimes(gpx)),
    publicRoute: (await owner.api.routes.publish({ activityId: activity, name: "Riverside" })).id,
    liveRun: (await goLive(server, owner)).id,
  };
}

async function addSocial({ server, owner, friend }: Scene) {
  const { social } = owner.api;
  const closedGroup = randomUUID();
  await social.groups.save({ id: closedGroup, name: "Hill club", isOpen: false });
  await social.groups.invite({ id: closedGroup, athleteId: friend.id });
  await friend.api.social.groups.join({ id: closedGroup });
  await say(owner, { kind: "group", id: closedGroup }, "Tuesday?");
  const event = buildEvent(server, { audience: "group", groupId: closedGroup });
  await social.events.save(event);
  await friend.api.social.events.attend({ id: event.id });

  const photo = await uploadPhoto(owner);
  const friendsPost = await createPost(friend);
  await social.posts.cheer({ id: friendsPost, hasCheered: true });
  await social.reports.create({
    target: { kind: "post", id: await createPost(friend) },
    reason: "spam",
    note: "",
  });
  await social.blocks.add({ id: (await server.signIn({ consents: { social: true } })).id });
  return {
    closedGroup,
    openGroup: await createGroup(owner, friend),
    groupEvent: event.id,
    publicEvent: await createEvent(server, owner, friend),
    photo,
    post: await createPost(owner, { photoIds: [photo] }),
    publicPost: await createPost(owner, { audience: "everyone" }),
    friendsPost,
    comment: await createComment(owner, friendsPost),
    message: (await say(owner, chatWith(friend), "Long run on Sunday?")).id,
    block: await idIn(server, "block", { blockerId: owner.id }),
    abuseReport: await idIn(server, "abuseReport", { reporterId: owner.id }),
  };
}

async function addChampionships({ server, owner, friend }: Scene) {
  const { organiser, teams } = owner.api.championships;
  async function draft(overrides = {}) {
    const terms = buildChampionship(START_MS, overrides);
    await organiser.save(terms);
    return terms.id;
  }
  async function hold(overrides = {}) {
    const id = await draft(overrides);
    await organiser.publish({ id });
    for (const { api } of [owner, friend])
      await api.championships.join({ id, eligibility: ELIGIBLE });
    return id;
  }

  await teams.create({ name: "River Rats" });
  const { team } = await teams.getOwn();
  await friend.api.championships.teams.join({ code: team.inviteCode });
  const { id: flaggedActivity } = await friend.upload(runOf(3000, 2, 10));
  await friend.api.championships.reviews.requestForActivity({
    id: flaggedActivity,
    text: "It was downhill.",
  });
  return {
    championship: await hold({ kind: "team" }),
    weightChampionship: await hold({ kind: "weightLoss" }),
    draftChampionship: await draft(),
    team: team.id,
    teamMember: await idIn(server, "teamMember", { userId: friend.id }),
    flaggedActivity,
    review: await idIn(server, "review", { userId: friend.id }),
  };
}

async function addShopping({ owner }: Scene) {
  const { store } = owner.api;
  const [product, address] = [buildProduct(1000), buildAddress()];
  const variant = product.variants[0].id;
  await store.operator.saveProduct(product);
  await store.saveAddress(address);
  const { id: order } = await store.checkOut({
    id: randomUUID(),
    cart: [{ variantId: variant, quantity: 1 }],
    usesCredits: false,
    addressId: address.id,
    shown: { creditsCents: 0, moneyCents: product.priceCents },
  });
  const { id: payment } = await store.payOrder({ id: order });
  return { product: product.id, variant, address: address.id, order, payment };
}

/** Each of the two is the other's professional. */
async function addCare({ server, owner, friend }: Scene) {
  const { pro } = owner.api.professionals;
  const tomorrowMs = server.clock.nowMs() + DAY_MS;
  const [linkId, linkAsClient] = [await linkUp(owner, friend), await linkUp(friend, owner)];
  await pro.assignTask({ linkIds: [linkId], title: "Weigh in", notes: "", dueAtMs: tomorrowMs });
  await pro.addNote({ linkId, day: utcDay(START_MS), text: "First visit", attachmentIds: [] });
  return {
    linkAsClient,
    linkAsPro: linkId,
    task: await idIn(server, "proTask", { linkId }),
    note: await idIn(server, "careNote", { linkId }),
    slot: await addSlot(owner, tomorrowMs),
    appointment: await addSlot(friend, tomorrowMs + DAY_MS, linkAsClient),
  };
}

async function addAccount({ server, owner }: Scene) {
  const [ticket, shoe] = [randomUUID(), randomUUID()];
  await owner.api.support.create({ id: ticket, kind: "help", text: "Where is my run?" });
  const body = { name: "Trainers", earlierM: 0, replaceAtM: 700_000, isRetired: false };
  await pushRecord(owner, { kind: "shoe", id: shoe, day: null, body });
  await addIdentity(server.db, owner.id, {
    provider: "google",
    subject: owner.id,
    revocableToken: null,
  });
  const own = { userId: owner.id };
  return {
    ticket,
    shoe,
    signIn: await idIn(server, "identity", own),
    zone: await idIn(server, "zone", own),
    device: await idIn(server, "session", own),
    notification: await idIn(server, "notification", own),
  };
}

async function idIn({ db }: Server, table: string, columns: object): Promise<string> {
  const row = await db
    .selectFrom(table)
    .select("id")
    .where(({ and }) => and(columns))
    .executeTakeFirstOrThrow();
  return row.id;
}
