import { openPractice } from "@stomp/dev/testing/practice";
import { APPLICATION } from "@stomp/dev/testing/professionals";
import { startTestServer } from "@stomp/dev/testing/testServer";
import { expect, test } from "vitest";

async function openApplication() {
  const server = await startTestServer();
  const applicant = await server.signIn();
  const organiser = await server.signIn({ role: "organiser" });
  await applicant.api.professionals.applications.apply(APPLICATION);
  const decide = (isApproved: boolean) =>
    organiser.api.professionals.applications.decide({ id: applicant.id, isApproved });
  return { applicant, organiser, decide };
}

async function namesFound({ api }, filter = {}) {
  return (await api.professionals.directory.search(filter)).items.map(({ name }) => name);
}

test("applying gives neither the role nor a listing", async () => {
  const { applicant, organiser } = await openApplication();

  expect((await applicant.api.account.get()).roles).toEqual([]);
  expect(await namesFound(organiser)).toEqual([]);
});

test("organisers are told of an application", async () => {
  const { organiser } = await openApplication();

  const { items } = await organiser.api.notifications.list({});

  expect(items).toMatchObject([{ kind: "professionalApplied" }]);
});

test("approval gives the role and a listing", async () => {
  const { applicant, organiser, decide } = await openApplication();

  await decide(true);

  expect((await applicant.api.account.get()).roles).toEqual(["pro"]);
  expect(await namesFound(organiser)).toEqual([APPLICATION.name]);
});

test("a waiting application cannot be rewritten", async () => {
  const { applicant } = await openApplication();

  await expect(applicant.api.professionals.applications.apply(APPLICATION)).rejects.toMatchObject({
    code: "ALREADY_APPLIED",
  });
});

test("a declined applicant can apply again", async () => {
  const { applicant, organiser, decide } = await openApplication();
  await decide(false);

  await applicant.api.professionals.applications.apply({
    ...APPLICATION,
    credentials: "Licence 42",
  });

  expect((await organiser.api.professionals.applications.listWaiting({})).items).toMatchObject([
    { credentials: "Licence 42" },
  ]);
});

test("an organiser cannot approve their own application", async () => {
  const { organiser } = await openApplication();
  const { applications } = organiser.api.professionals;
  await applications.apply(APPLICATION);

  await expect(applications.decide({ id: organiser.id, isApproved: true })).rejects.toMatchObject({
    status: 403,
  });
});

test.each([
  [{ kind: "gym" }, ["Ginásio 100%"]],
  [{ region: "PT.14" }, [APPLICATION.name]],
  [{ name: " GINASIO " }, ["Ginásio 100%"]],
  [{ name: "%" }, ["Ginásio 100%"]],
  [{ kind: "gym", name: "plate" }, []],
])("searching the directory for %j finds %j", async (filter, names) => {
  const { client, addProfessional } = await openPractice();
  await addProfessional({ kind: "gym", name: "Ginásio 100%", region: "PT.17" });

  expect(await namesFound(client, filter)).toEqual(names);
});
