import { createServer } from "./server";
import { createServices } from "./services/services";
import { readSettings, SettingsError } from "./settings";

try {
  const server = await createServer(readSettings(process.env), createServices(process.env));
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, server.close);
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  console.error(`The server cannot start:\n${error.message}`);
  process.exitCode = 1;
}
