import { randomUUID } from "node:crypto";
import { messagesChannel } from "@stomp/contract/messages/channels";
import { allowedSendersPreference } from "@stomp/contract/messages/preferences";
import { chatWith, say, textsIn } from "@stomp/dev/testing/messages";
import { pushRecord } from "@stomp/dev/testing/pushRecord";
import { befriend, follow, setConsents, socialAthlete } from "@stomp/dev/testing/social";
import { openSocket } from "@stomp/dev/testing/socket";
import { startTestServer } from "@stomp/dev/testing/testServer";
import { describe, expect, test } from "vitest";

async function twoAthletes() {
  const server = await startTestServer();
  const [sender, recipient] = [await socialAthlete(server, "sender"), await socialAthlete(server)];
  function allow(value: string) {
    const { name: id } = allowedSendersPreference;
    return pushRecord(recipient, { kind: "preference", id, day: null, body: { value } });
  }
  return {
    server,
    sender,
    recipient,
    allow,
    send: (text = "Hello") => say(sender, chatWith(recipient), text),
  };
}

async function twoFriends() {
  const pair = await twoAthletes();
  await befriend(pair.sender, pair.recipient);
  return pair;
}

describe("who is reached", () => {
  test.each([
    ["friends", "stranger", "MESSAGES_NOT_ALLOWED"],
    ["friends", "follower", "MESSAGES_NOT_ALLOWED"],
    ["friends", "friend", "sent"],
    ["everyone", "stranger", "sent"],
    ["everyone", "follower", "sent"],
    ["everyone", "blocked athlete", "NOT_FOUND"],
    ["nobody", "friend", "MESSAGES_NOT_ALLOWED"],
  ])("allowing %s, a %s gets %s", async (allowed, relation, outcome) => {
    const { sender, recipient, allow, send } = await twoAthletes();
    await allow(allowed);
    if (relation === "follower") await follow(sender, recipient);
    if (relation === "friend") await befriend(sender, recipient);
    if (relation === "blocked athlete") await recipient.api.social.blocks.add({ id: sender.id });

    expect(
      await send().then(
        () => "sent",
        ({ code }) => code,
      ),
    ).toBe(outcome);
  });

  test("by default a stranger may not write", async () => {
    const { sender, recipient } = await twoAthletes();

    expect(await sender.api.messages.getChat(chatWith(recipient))).toMatchObject({
      maySend: false,
    });
  });

  test("a friend who has opted out cannot be messaged", async () => {
    const { recipient, send } = await twoFriends();
    await setConsents(recipient, { social: false });

    await expect(send()).rejects.toMatchObject({ code: "NOT_FOUND" });
  });

  test.each(["stranger", "follower", "friend"])(
    "a %s reads nothing of another's conversation",
    async (relation) => {
      const { server, sender, recipient, send } = await twoFriends();
      const third = await socialAthlete(server);
      if (relation === "follower") await follow(third, sender);
      if (relation === "friend") await befriend(third, sender);
      await send();
      const socket = await openSocket(server, third.tokens);

      expect(await textsIn(third, chatWith(sender))).toEqual([]);
      expect(await third.api.messages.listChats({})).toMatchObject({ items: [] });
      expect(await third.api.messages.countUnread()).toEqual({ count: 0 });
      expect(await socket.subscribe(messagesChannel, recipient.id)).toBe("refused");
    },
  );

  test("a blocked athlete loses the conversation", async () => {
    const { sender, recipient, send } = await twoFriends();
    await send();

    await sender.api.social.blocks.add({ id: recipient.id });

    const { messages } = recipient.api;
    await expect(messages.list(chatWith(sender))).rejects.toMatchObject({ code: "NOT_FOUND" });
    await expect(messages.getChat(chatWith(sender))).rejects.toMatchObject({ code: "NOT_FOUND" });
    expect(await messages.listChats({})).toMatchObject({ items: [] });
    expect(await messages.countUnread()).toEqual({ count: 0 });
  });
});

describe("delivery", () => {
  test("a message arrives over the recipient's socket", async () => {
    const { server, sender, recipient, send } = await twoFriends();
    const socket = await openSocket(server, recipient.tokens);
    await socket.subscribe(messagesChannel, recipient.id);

    await send("Seven at the bridge?");

    expect(await socket.next()).toMatchObject({
      event: { chat: chatWith(sender), message: { text: "Seven at the bridge?" } },
    });
  });

  test("sending again after a lost reply adds nothing", async () => {
    const { sender, recipient } = await twoFriends();
    const message = { ...chatWith(recipient), messageId: randomUUID(), text: "Once" };

    await Promise.all([sender.api.messages.send(message), sender.api.messages.send(message)]);

    expect(await textsIn(recipient, chatWith(sender))).toEqual(["Once"]);
  });

  test("messages sent at the same moment are numbered without a gap", async () => {
    const { sender, recipient, send } = await twoFriends();

    const sent = await Promise.all([send(), say(recipient, chatWith(sender), "Hi"), send()]);

    expect(sent.map(({ sequence }) => sequence).sort()).toEqual([1, 2, 3]);
  });

  test("an older page neither skips nor repeats when a message arrives in between", async () => {
    const { sender, recipient, send } = await twoFriends();
    for (let number = 1; number <= 52; number++) await send(`No. ${number}`);
    const latest = await recipient.api.messages.list(chatWith(sender));
    await send();

    const older = await recipient.api.messages.list({
      ...chatWith(sender),
      cursor: latest.nextCursor,
    });

    expect(latest.items.at(-1).text).toBe("No. 3");
    expect(older).toMatchObject({
      items: [{ text: "No. 2" }, { text: "No. 1" }],
      nextCursor: null,
    });
  });

  test("a cursor of another list does not fail a chat", async () => {
    const { sender, recipient, send } = await twoFriends();
    await send();

    const page = await recipient.api.messages.list({ ...chatWith(sender), cursor: "9_a" });

    expect(page.items).toHaveLength(1);
  });

  test("the 61st message in a minute is refused", async () => {
    const { send } = await twoFriends();
    for (let count = 0; count < 60; count++) await send();

    await expect(send()).rejects.toMatchObject({ status: 429 });
  });
});

describe("unread messages", () => {
  test("the inbox shows the latest message and how many are unread", async () => {
    const { recipient, send } = await twoFriends();
    await send("First");
    await send("Second");

    expect((await recipient.api.messages.listChats({})).items).toMatchObject([
      { name: "@sender", latest: { text: "Second" }, unreadCount: 2 },
    ]);
  });

  test("a late mark from another phone makes nothing unread again", async () => {
    const { sender, recipient, send } = await twoFriends();
    for (const text of ["First", "Second", "Third"]) await send(text);

    await recipient.api.messages.markRead({ ...chatWith(sender), sequence: 2 });
    await recipient.api.messages.markRead({ ...chatWith(sender), sequence: 1 });

    expect(await recipient.api.messages.countUnread()).toEqual({ count: 1 });
  });

  test("a conversation has one notification, which reading it clears", async () => {
    const { sender, recipient, send } = await twoFriends();
    await send();
    const { sequence } = await send();

    await recipient.api.messages.markRead({ ...chatWith(sender), sequence });

    const { items } = await recipient.api.notifications.list({});
    expect(items.filter(({ kind }) => kind === "messageReceived")).toMatchObject([
      { count: 2, isRead: true },
    ]);
  });
});

describe("removal", () => {
  test("a moderator removes a reported message", async () => {
    const { server, sender, recipient, send } = await twoFriends();
    const { id } = await send("Rude");
    await recipient.api.social.reports.create({
      target: { kind: "message", id },
      reason: "harassment",
    });
    const { reports } = (await server.signIn({ role: "organiser" })).api.social;
    const [report] = (await reports.list({})).items;

    await reports.decide({ id: report.id, removesContent: true });

    expect(report.text).toBe("Rude");
    expect(await textsIn(recipient, chatWith(sender))).toEqual([]);
  });

  test("only its readers can report a message", async () => {
    const { server, send } = await twoFriends();
    const { id } = await send();
    const { reports } = (await socialAthlete(server)).api.social;

    await expect(
      reports.create({ target: { kind: "message", id }, reason: "spam" }),
    ).rejects.toMatchObject({ code: "NOT_FOUND" });
  });

  test("a message that its sender deletes is gone for the recipient", async () => {
    const { sender, recipient, send } = await twoFriends();
    const { id } = await send();

    await sender.api.messages.remove({ id });

    expect(await textsIn(recipient, chatWith(sender))).toEqual([]);
  });

  test("the recipient cannot delete a message", async () => {
    const { recipient, send } = await twoFriends();
    const { id } = await send();

    await expect(recipient.api.messages.remove({ id })).rejects.toMatchObject({
      code: "NOT_FOUND",
    });
  });
});
