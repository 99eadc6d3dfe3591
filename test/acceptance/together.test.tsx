import { eastOfHome, goLive } from "@stomp/dev/testing/live";
import { chatWith, say, textsIn } from "@stomp/dev/testing/messages";
import { signedInPhone, type Phone } from "@stomp/dev/testing/phone";
import { startRecording, travel } from "@stomp/dev/testing/recording";
import { answer, openFromMenu, openTab, press, see, type } from "@stomp/dev/testing/screen";
import { befriend } from "@stomp/dev/testing/social";
import { distanceM } from "@stomp/rules/geo";
import { HOME, trackFrom } from "@stomp/rules/testing/tracks";
import { screen, waitFor } from "@testing-library/react-native";

const athleteOf = ({ session }: Phone) => ({ id: session.userId, api: session.api });

async function openWithFriend() {
  const friendsPhone = await signedInPhone({ consents: { social: true } });
  friendsPhone.kill();
  const phone = await signedInPhone({ consents: { social: true } });
  const [me, friend] = [athleteOf(phone), athleteOf(friendsPhone)];
  await friend.api.account.update({ displayName: "Pacer" });
  await befriend(me, friend);
  await phone.show();
  return { phone, me, friend };
}

describe("messages", () => {
  async function openChat() {
    const friends = await openWithFriend();
    await openTab("Social");
    await say(friends.friend, chatWith(friends.me), "Run tomorrow?");
    await press("Messages, 1 unread");
    await press("Pacer, 1 unread: Run tomorrow?");
    await see("Write a message");
    return friends;
  }

  async function write(text: string) {
    await type("Write a message", text);
    await press("Send");
    await see(text);
  }

  test("nothing is lost or repeated across a reconnection", async () => {
    const { phone, me, friend } = await openChat();
    await see("Run tomorrow?");
    await phone.setOnline(false);
    await say(friend, chatWith(me), "At seven");
    await write("Yes");
    await write("Where?");
    await see("Queued");

    await phone.setOnline(true);
    await phone.sync();

    await see("At seven");
    expect(screen.getAllByText(/^(Run tomorrow\?|At seven|Yes|Where\?)$/)).toHaveLength(4);
    expect(await textsIn(friend, chatWith(me))).toEqual([
      "Run tomorrow?",
      "At seven",
      "Yes",
      "Where?",
    ]);
  });

  test("a message that arrives in an open conversation counts as read", async () => {
    const { me, friend } = await openChat();

    await say(friend, chatWith(me), "At seven");

    await see("At seven");
    await waitFor(async () => expect(await me.api.messages.countUnread()).toEqual({ count: 0 }));
  });

  test("blocking from a message closes the conversation", async () => {
    const { me, friend } = await openChat();

    await press("Run tomorrow?");
    await press(/^Block/);
    await answer("Block");

    await see("This is no longer available.");
    await expect(say(friend, chatWith(me), "Hello?")).rejects.toMatchObject({ code: "NOT_FOUND" });
  });

  test("the privacy setting shuts out even friends", async () => {
    const { phone, me, friend } = await openWithFriend();
    await openFromMenu("Privacy and data");

    await press("Who can message you");
    await press("Nobody");
    await see("Nobody");
    await phone.sync();

    await expect(say(friend, chatWith(me), "Hello?")).rejects.toMatchObject({
      code: "MESSAGES_NOT_ALLOWED",
    });
  });
});

describe("sharing a run", () => {
  async function shareFirstKilometre() {
    const { phone, friend } = await openWithFriend();
    await startRecording();
    await press("Share live");
    await see("They get a notification");
    await press("Start sharing");
    await see("Live");
    await travel(phone, trackFrom().east(1000).build());

    const runners = async () => (await friend.api.live.getFriendsMap()).runners;
    const seenAt = (eastM: number) =>
      waitFor(async () => {
        const [runner] = await runners();
        expect(distanceM(HOME, runner.position)).toBeCloseTo(eastM, -2);
        return runner;
      });
    const { activityId } = await seenAt(1000);
    return { phone, runners, seenAt, watch: () => friend.api.live.watch({ id: activityId }) };
  }

  test("it goes on after a restart, with no screen mounted", async () => {
    const { phone, seenAt, watch } = await shareFirstKilometre();

    await phone.restart();
    await phone.device.location.travel(trackFrom(eastOfHome(1000)).east(500).build());

    await seenAt(1500);
    expect((await watch()).points.filter(({ isJoined }) => !isJoined)).toHaveLength(1);
  });

  test("a finish offline ends it once the phone is back", async () => {
    const { phone, runners } = await shareFirstKilometre();
    await phone.setOnline(false);
    await press("Finish");
    await see("Save");

    await phone.setOnline(true);
    await phone.sync();

    expect(await runners()).toEqual([]);
  });

  test("the runner sees who is watching", async () => {
    const { watch } = await shareFirstKilometre();
    await watch();

    await press(/^(Live|1 watching)$/);

    expect(await see("Pacer")).toBeOnTheScreen();
  });
});

describe("watching a run", () => {
  async function watchFriend() {
    const friends = await openWithFriend();
    const run = await goLive(friends.phone.device, friends.friend);
    await run.pass(1200);
    await openTab("Social");
    await see("Live now");
    await press("Pacer");
    await see("0.20 km");
    return { ...friends, run };
  }

  test("the track grows until a block takes it away", async () => {
    const { me, friend, run } = await watchFriend();
    await run.pass(1300);
    await see("0.30 km");

    await friend.api.social.blocks.add({ id: me.id });

    expect(await see("Not live right now")).toBeOnTheScreen();
  });

  test("it says how old the last position is", async () => {
    const { phone } = await watchFriend();

    await phone.tools.moveClockTo(phone.device.clock.nowMs() + 190_000);

    expect(await see(/^[3-5] min ago$/)).toBeOnTheScreen();
  });

  test("it polls while the socket is down", async () => {
    const { phone, run } = await watchFriend();
    const { openSocket } = phone.device;
    phone.device.openSocket = (url) => openSocket(`${url}/nowhere`);
    await phone.setOnline(false);
    await run.pass(1300);
    await phone.setOnline(true);
    await see("0.30 km");

    await run.pass(1400);

    expect(await see("0.40 km")).toBeOnTheScreen();
  });
});
