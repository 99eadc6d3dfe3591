import { SettingsError } from "./settings";
import { backupCommand, restoreCommand } from "./workflows/admin/backupCommands";
import { CommandError, type Command } from "./workflows/admin/command";
import { copyToPostgresCommand } from "./workflows/admin/copyCommand";
import { grantRoleCommand, revokeRoleCommand } from "./workflows/admin/roleCommands";

const COMMANDS: Command[] = [
  grantRoleCommand,
  revokeRoleCommand,
  backupCommand,
  restoreCommand,
  copyToPostgresCommand,
];

const [name, ...values] = process.argv.slice(2);
const command = COMMANDS.find((command) => command.name === name);

try {
  if (command?.parameters.length !== values.length) throw new CommandError(usage());
  console.log(await command.run(values, process.env));
} catch (error) {
  if (!(error instanceof CommandError || error instanceof SettingsError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}

function usage(): string {
  const lines = COMMANDS.map(
    ({ name, parameters }) => `  npm run admin -- ${name} ${parameters.join(" ")}`,
  );
  return ["Usage:", ...lines].join("\n");
}
