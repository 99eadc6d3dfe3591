import type { Role } from "@stomp/contract/account/schemas";
import { startMoneyServer } from "@stomp/dev/testing/money";
import { expect, test } from "vitest";

const APPLICATION = { name: "Park club", pitch: "Sixty runners." };

async function application(role?: Role) {
  const server = await startMoneyServer();
  const applicant = (await server.signIn({ role })).api.credits;
  const organiser = (await server.signIn({ role: "organiser" })).api.credits;
  await applicant.applyAsPartner(APPLICATION);
  const { id } = (await organiser.listApplications({})).items[0]!;
  return { server, applicant, organiser, id };
}

test("a partner's code pays its own reward and reports only counts", async () => {
  const { server, applicant, organiser, id } = await application();
  await organiser.approve({ id, rewardCents: 800 });
  const { code } = (await applicant.getPartnership()).report!;
  const [subscriber, browser] = [await server.signIn(), await server.signIn()];
  for (const { api } of [subscriber, browser]) await api.credits.enterCode({ code });

  await server.subscribe(subscriber);

  expect((await applicant.getPartnership()).report).toEqual({
    code,
    currency: "EUR",
    rewardCents: 800,
    welcomeCents: 500,
    signUpCount: 2,
    conversionCount: 1,
    earnedCents: 800,
  });
});

test("organisers are told once of an application that is sent twice", async () => {
  const server = await startMoneyServer();
  const organiser = await server.signIn({ role: "organiser" });
  const { credits } = (await server.signIn()).api;

  await credits.applyAsPartner(APPLICATION);
  await credits.applyAsPartner(APPLICATION);

  const { items } = await organiser.api.notifications.list({});
  expect(items).toMatchObject([{ kind: "partnerApplied", count: 1 }]);
});

test("a declined applicant can apply again", async () => {
  const { applicant, organiser, id } = await application();
  await organiser.decline({ id });

  await applicant.applyAsPartner(APPLICATION);

  expect(await applicant.getPartnership()).toEqual({ state: "applied", report: null });
});

test("an organiser cannot approve their own application", async () => {
  const { applicant, id } = await application("organiser");

  await expect(applicant.approve({ id, rewardCents: 800 })).rejects.toMatchObject({ status: 403 });
});
