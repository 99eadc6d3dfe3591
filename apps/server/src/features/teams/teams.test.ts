import { startTestServer } from "@stomp/dev/testing/testServer";
import { expect, test } from "vitest";

async function teamOfTwo() {
  const server = await startTestServer();
  async function addAthlete() {
    const { id, api } = await server.signIn();
    const { teams } = api.championships;
    return { id, api, teams, readTeam: async () => (await teams.getOwn()).team };
  }
  const [captain, member] = [await addAthlete(), await addAthlete()];
  await captain.teams.create({ name: "Owls" });
  const code = (await captain.readTeam())!.inviteCode;
  await member.teams.join({ code });
  return { captain, member, code, addAthlete };
}

test("an invitation code works however it is typed", async () => {
  const { code, addAthlete } = await teamOfTwo();
  const newcomer = await addAthlete();

  await newcomer.teams.join({ code: ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase() });

  expect((await newcomer.readTeam())?.members).toHaveLength(3);
});

test("an athlete is in one team at most", async () => {
  const { member } = await teamOfTwo();

  await expect(member.teams.create({ name: "Larks" })).rejects.toMatchObject({ code: "IN_A_TEAM" });
});

test("an anonymous member stays anonymous to the team", async () => {
  const { captain, member } = await teamOfTwo();

  const team = await captain.readTeam();

  expect(team?.members[1]?.athlete.name).toBe("Athlete");
  expect(JSON.stringify(team)).not.toContain(member.id);
});

test("a deleted captain's team passes to its longest-standing member", async () => {
  const { captain, member, code, addAthlete } = await teamOfTwo();
  const newest = await addAthlete();
  await newest.teams.join({ code });

  await captain.api.account.delete();
  await member.teams.removeMember({ id: (await member.readTeam())!.members[1]!.id });

  expect(await newest.readTeam()).toBeNull();
});

test("only the captain removes members", async () => {
  const { member } = await teamOfTwo();
  const { id } = (await member.readTeam())!.members[0]!;

  await expect(member.teams.removeMember({ id })).rejects.toMatchObject({ code: "NOT_FOUND" });
});

test("a removed member cannot come back with the old code", async () => {
  const { captain, member, code } = await teamOfTwo();

  await captain.teams.removeMember({ id: (await captain.readTeam())!.members[1]!.id });

  await expect(member.teams.join({ code })).rejects.toMatchObject({ code: "UNKNOWN_INVITATION" });
});

test("a team ends with its last member", async () => {
  const { captain, member, code } = await teamOfTwo();

  await captain.teams.leave();
  await member.teams.leave();

  await expect(member.teams.join({ code })).rejects.toMatchObject({ code: "UNKNOWN_INVITATION" });
});
