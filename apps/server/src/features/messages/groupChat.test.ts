import { messagesChannel } from "@stomp/contract/messages/channels";
import { say, textsIn } from "@stomp/dev/testing/messages";
import { befriend, createGroup, follow, socialAthlete } from "@stomp/dev/testing/social";
import { openSocket } from "@stomp/dev/testing/socket";
import { startTestServer } from "@stomp/dev/testing/testServer";
import { expect, test } from "vitest";

async function groupOfThree() {
  const server = await startTestServer();
  const [owner, member, third] = [
    await socialAthlete(server),
    await socialAthlete(server),
    await socialAthlete(server),
  ];
  const chat = { kind: "group", id: await createGroup(owner, member, third) } as const;
  return { server, owner, member, third, chat };
}

test("a group's chat shows in each member's inbox", async () => {
  const { owner, member, chat } = await groupOfThree();

  await say(owner, chat, "Hills on Tuesday");

  expect((await member.api.messages.listChats({})).items).toMatchObject([
    { chat, name: "Dawn patrol", unreadCount: 1 },
  ]);
});

test.each(["stranger", "follower", "friend"])(
  "a %s outside the group can neither read nor write",
  async (relation) => {
    const { server, owner, chat } = await groupOfThree();
    const outsider = await socialAthlete(server);
    if (relation === "follower") await follow(outsider, owner);
    if (relation === "friend") await befriend(outsider, owner);

    await expect(textsIn(outsider, chat)).rejects.toMatchObject({ code: "NOT_FOUND" });
    await expect(outsider.api.messages.getChat(chat)).rejects.toMatchObject({ code: "NOT_FOUND" });
    await expect(say(outsider, chat, "Hello")).rejects.toMatchObject({ code: "NOT_FOUND" });
  },
);

test("a member who leaves loses the chat", async () => {
  const { owner, member, chat } = await groupOfThree();
  await say(owner, chat, "Hello");

  await member.api.social.groups.leave({ id: chat.id });

  await expect(textsIn(member, chat)).rejects.toMatchObject({ code: "NOT_FOUND" });
  expect(await member.api.messages.listChats({})).toMatchObject({ items: [] });
});

test("a blocked member's messages are neither pushed, listed nor counted", async () => {
  const { server, owner, member, third, chat } = await groupOfThree();
  await member.api.social.blocks.add({ id: third.id });
  const socket = await openSocket(server, member.tokens);
  await socket.subscribe(messagesChannel, member.id);

  await say(third, chat, "Unwanted");
  await say(owner, chat, "Welcome");

  expect(await socket.next()).toMatchObject({ event: { message: { text: "Welcome" } } });
  expect(await textsIn(member, chat)).toEqual(["Welcome"]);
  expect(await member.api.messages.countUnread()).toEqual({ count: 1 });
});
