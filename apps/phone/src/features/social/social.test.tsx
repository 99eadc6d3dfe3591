import { say } from "@stomp/dev/testing/messages";
import { openApp, signedInPhone, type Phone } from "@stomp/dev/testing/phone";
import { pick } from "@stomp/dev/testing/pickers";
import { answer, openFromMenu, openTab, press, see, toggle, type } from "@stomp/dev/testing/screen";
import { befriend, createGroup, createPost } from "@stomp/dev/testing/social";
import { moveToNoon, uploadRun } from "@stomp/dev/testing/uploads";
import { addDays, utcDay } from "@stomp/rules/time";
import { waitFor } from "@testing-library/react-native";

const OPTED_IN = { consents: { social: true } };

function athleteOf({ session }: Phone) {
  return { id: session.userId, api: session.api };
}

/** The app of an athlete whose friend, Pacer, has a phone that is not on screen. */
async function startWithFriend() {
  const friendPhone = await signedInPhone(OPTED_IN);
  const phone = await signedInPhone(OPTED_IN);
  const [me, friend] = [athleteOf(phone), athleteOf(friendPhone)];
  await friend.api.account.update({ displayName: "Pacer" });
  await befriend(me, friend);
  return { phone, friendPhone, me, friend };
}

async function openSocial(phone: Phone) {
  await phone.show();
  await openTab("Social");
}

test("an athlete opts in, finds another and asks to be friends", async () => {
  const other = athleteOf(await signedInPhone(OPTED_IN));
  await other.api.account.update({ handle: "findable" });
  await openApp();
  await openTab("Social");

  await press("Switch on social features");
  await press("Find athletes");
  await type("Name or handle", "Finda");
  await press("@findable");
  await press("Add friend");
  await see("Asked to be friends");

  expect((await other.api.social.athletes.listRequests({})).items).toMatchObject([
    { kind: "friendRequest" },
  ]);
});

test("a nameless newcomer's feed leads to their profile's form", async () => {
  await openApp(OPTED_IN);
  await openTab("Social");

  await press("Add your name and a photo");

  expect(await see("Handle")).toBeOnTheScreen();
});

test("a post with a photo and a run reaches a friend", async () => {
  const { phone, friend } = await startWithFriend();
  await uploadRun(phone, { distanceM: 3000 });
  await phone.session.sync.run();
  await openSocial(phone);

  await press("New post");
  await type("Your post", "Felt good");
  await press("Choose photo");
  await see("Remove photo");
  await press("Activity");
  await press("Run");
  await press("Post");
  await see("Open photo 1 of 1");

  expect((await friend.api.social.posts.feed({})).items).toMatchObject([
    { text: "Felt good", photoIds: [expect.any(String)], activity: { sport: "run" } },
  ]);
});

test("a cheer and a comment reach the post's author", async () => {
  const { phone, friend } = await startWithFriend();
  const id = await createPost(friend);
  await openSocial(phone);

  await press("Cheer");
  await see("1 cheer");
  await press("Comment");
  await type("Add a comment", "Strong finish");
  await press("Send");
  await see("1 comment");

  expect(await friend.api.social.posts.get({ id })).toMatchObject({
    cheerCount: 1,
    commentCount: 1,
  });
});

test("an unsent comment is not left behind without a question", async () => {
  const { phone, friend } = await startWithFriend();
  await createPost(friend);
  await openSocial(phone);
  await press("Comment");
  await type("Add a comment", "Strong finish");

  await press("Back");
  await answer("Keep editing");

  expect(await see("Add a comment")).toHaveDisplayValue("Strong finish");
});

test("blocking from a post takes its author out of the feed", async () => {
  const { phone, friend } = await startWithFriend();
  await createPost(friend);
  await openSocial(phone);

  await press("Post options");
  await press("Block Pacer");
  await answer("Block");

  expect(await see("Your feed is quiet")).toBeOnTheScreen();
});

test("a reported post reaches the queue, where its author is suspended", async () => {
  const author = athleteOf(await signedInPhone(OPTED_IN));
  const phone = await signedInPhone({ ...OPTED_IN, role: "organiser" });
  await befriend(athleteOf(phone), author);
  await createPost(author);
  await openSocial(phone);
  await press("Post options");
  await press("Report");
  await press("Spam or a scam");
  await press("Send report");
  await see(/A moderator will look at it/);

  await openTab("Home");
  await openFromMenu("Reports are waiting");
  await press("Uphold");
  await toggle("Suspend the account");
  await press("Apply");
  await see("No reports here");

  expect((await author.api.account.get()).suspensionReason).toBe("Spam or a scam");
});

test("a suspended athlete reads the reason above the feed", async () => {
  const moderator = athleteOf(await signedInPhone({ ...OPTED_IN, role: "organiser" }));
  const phone = await signedInPhone(OPTED_IN);
  const { reports } = moderator.api.social;
  await reports.create({ target: { kind: "profile", id: phone.session.userId }, reason: "spam" });
  const { id } = (await reports.list({})).items[0]!;
  await reports.decide({ id, removesContent: false, suspensionReason: "Sold fake runs" });
  await phone.session.sync.run();

  await openSocial(phone);

  await see("Your feed is quiet");
  expect(await see(/Sold fake runs/)).toBeOnTheScreen();
});

test("joining a group shows its week", async () => {
  const { phone, friendPhone, friend } = await startWithFriend();
  await moveToNoon(friendPhone);
  await uploadRun(friendPhone, { distanceM: 3000 });
  await createGroup(friend);
  await openSocial(phone);

  await openTab("Groups");
  await press("Find groups");
  await press("Dawn patrol");
  await press("Join the group");
  await openTab("This week");

  expect(await see("3.0")).toBeOnTheScreen();
  expect(await see("km")).toBeOnTheScreen();
});

test("a new group opens, and its owner invites a friend", async () => {
  const { phone, friend } = await startWithFriend();
  await openSocial(phone);
  await openTab("Groups");
  await press("New group");
  await type("Group name", "Owls");
  await press("Save");

  await press("Invite");
  await press("Invite Pacer");

  await see("Invitation sent");
  expect((await friend.api.social.groups.listOwn({})).items).toMatchObject([
    { name: "Owls", membership: "invited" },
  ]);
});

test("a group's chat leads to the group", async () => {
  const { phone, me, friend } = await startWithFriend();
  await say(friend, { kind: "group", id: await createGroup(friend, me) }, "Who is in?");
  await openSocial(phone);
  await press(/^Messages/);
  await press("Dawn patrol");

  await press("Open the group");

  expect(await see("2 members")).toBeOnTheScreen();
});

test("an event at 9:00 in Tokyo has its reminder an hour before that", async () => {
  const phone = await openApp(OPTED_IN);
  await phone.device.notifier.requestPermission();
  const day = addDays(utcDay(phone.device.clock.nowMs()), 3);
  await openTab("Social");
  await openTab("Events");

  await press("New event");
  await type("Name", "Palace loop");
  await pick("Date", day);
  await press("Time zone");
  await type("Search", "Tokyo");
  await press("Tokyo");
  await type("Find the place on the map", "Riverside");
  await press(/^Riverside Park/);
  await press("Save");
  await see(/9:00.* in Tokyo/);

  const when = { atMs: Date.parse(`${day}T08:00+09:00`) };
  await waitFor(() =>
    expect(phone.device.notifier.listReminders()).toContainEqual(expect.objectContaining({ when })),
  );
});

test("a friend who ran alongside is suggested on the activity and tagged with one press", async () => {
  const { phone, friendPhone, friend } = await startWithFriend();
  await Promise.all([phone, friendPhone].map((runner) => uploadRun(runner, { distanceM: 4000 })));
  await phone.session.sync.run();
  await phone.show();

  await openFromMenu("History");
  await press("4.00 km");
  await press("Was beside you");
  await see("Tagged");

  expect((await friend.api.social.partners.listOwnTags({})).items).toHaveLength(1);
});

test("a tagged friend removes the tag after a question", async () => {
  const { phone, friendPhone, me, friend } = await startWithFriend();
  const { id } = await uploadRun(friendPhone, { distanceM: 3000 });
  await friend.api.social.partners.tag({ id, athleteId: me.id });
  await phone.show();
  await openFromMenu("Privacy and data");
  await press("Tags of you");

  await press("Remove");
  await answer("Remove");

  expect(await see("No tags")).toBeOnTheScreen();
});

test("offline, the feed says to connect", async () => {
  const phone = await openApp(OPTED_IN);
  await phone.setOnline(false);

  await openTab("Social");

  expect(await see(/connect to load/i)).toBeOnTheScreen();
});
