import { socialAthlete } from "./social";
import { startTestServer } from "./testServer";

export const NOT_FOUND = { code: "NOT_FOUND" };

/** A test server with three athletes who have opted in and do not know each other. */
export async function startWithAthletes() {
  const server = await startTestServer();
  return {
    server,
    one: await socialAthlete(server),
    two: await socialAthlete(server),
    three: await socialAthlete(server),
  };
}
