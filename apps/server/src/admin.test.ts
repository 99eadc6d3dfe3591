import { newInstallation } from "@stomp/dev/testing/serverProcess";
import { startTestServer } from "@stomp/dev/testing/testServer";
import { expect, test } from "vitest";
import { grantRoleCommand, revokeRoleCommand } from "./workflows/admin/roleCommands";

const environmentOf = ({ context: { settings } }) => ({
  DATA_DIR: settings.dataDir,
  DATABASE_URL: settings.databaseUrl,
});

test("the operator grants a role while the server runs", async () => {
  const server = await startTestServer();
  const athlete = await server.signIn({ email: "coach@example.com" });
  const { admin } = await newInstallation(environmentOf(server));

  await admin(["grant-role", " Coach@Example.com", "organiser"]);

  expect((await athlete.api.account.get()).roles).toEqual(["organiser"]);
});

test("a command with too few values prints the usage", async () => {
  const { admin } = await newInstallation();

  await expect(admin(["grant-role"])).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("grant-role EMAIL ROLE"),
  });
});

test("the operator takes a role back", async () => {
  const server = await startTestServer();
  const athlete = await server.signIn({ role: "store" });

  await revokeRoleCommand.run([athlete.email, "store"], environmentOf(server));

  expect((await athlete.api.account.get()).roles).toEqual([]);
});

test.each([
  ["organiser", "No account has the address"],
  ["king", "The roles are pro, organiser, store."],
])("granting %s to an unknown address names the mistake", async (role, message) => {
  const environment = environmentOf(await startTestServer());

  await expect(grantRoleCommand.run(["nobody@example.com", role], environment)).rejects.toThrow(
    message,
  );
});
