import { goLive } from "@stomp/dev/testing/live";
import { befriend } from "@stomp/dev/testing/social";
import { startWithAthletes } from "@stomp/dev/testing/socialServer";
import { expect, test } from "vitest";

async function shareFromOneOfTwoPhones() {
  const { server, one: phone, two: friend } = await startWithAthletes();
  await befriend(phone, friend);
  await goLive(server, phone);
  return {
    phone,
    otherPhone: await server.signIn({ email: phone.email }),
    listRunners: async () => (await friend.api.live.getFriendsMap()).runners,
  };
}

const signOut = ({ api, tokens }) => api.auth.signOut({ refreshToken: tokens.refreshToken });

test("signing out ends that phone's live share", async () => {
  const { phone, listRunners } = await shareFromOneOfTwoPhones();

  await signOut(phone);

  expect(await listRunners()).toEqual([]);
});

test("signing a lost phone out from another ends its live share", async () => {
  const { otherPhone, listRunners } = await shareFromOneOfTwoPhones();

  await otherPhone.api.auth.signOutOtherDevices();

  expect(await listRunners()).toEqual([]);
});

test("a live share goes on when another phone signs out", async () => {
  const { otherPhone, listRunners } = await shareFromOneOfTwoPhones();

  await signOut(otherPhone);

  expect(await listRunners()).toHaveLength(1);
});
