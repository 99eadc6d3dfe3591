import { startTestServer } from "@stomp/dev/testing/testServer";
import { expect, test } from "vitest";

async function onTwoDevices() {
  const server = await startTestServer();
  const phone = await server.signIn();
  const tablet = await server.signIn({ email: phone.email });
  const { items } = await phone.api.auth.listDevices({});
  return { server, phone, tablet, tabletId: items.find(({ isCurrent }) => !isCurrent).id };
}

test("one device signs another out at once", async () => {
  const { phone, tablet, tabletId } = await onTwoDevices();

  await phone.api.auth.signOutDevice({ id: tabletId });

  await expect(tablet.api.account.get()).rejects.toMatchObject({ status: 401 });
});

test("signing out the other devices leaves this one", async () => {
  const { phone } = await onTwoDevices();

  await phone.api.auth.signOutOtherDevices();

  expect((await phone.api.auth.listDevices({})).items).toMatchObject([{ isCurrent: true }]);
});

test("another athlete's device cannot be signed out", async () => {
  const { server, tabletId } = await onTwoDevices();
  const stranger = await server.signIn();

  await expect(stranger.api.auth.signOutDevice({ id: tabletId })).rejects.toMatchObject({
    status: 404,
  });
});
