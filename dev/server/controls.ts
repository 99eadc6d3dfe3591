import { ROLES } from "@stomp/contract/account/schemas";
import { emailAddress } from "@stomp/contract/auth/endpoints";
import { inTransaction } from "@stomp/server/db/transaction";
import { grantRole } from "@stomp/server/features/account/roles";
import { findOrCreateUser } from "@stomp/server/features/account/users";
import type { RunningServer } from "@stomp/server/server";
import { Hono } from "hono";
import { cors } from "hono/cors";
import * as z from "zod";
import type { MovableClock } from "../movableClock";
import type { Mailbox } from "./mailbox";

const LOOPBACK_ADDRESS = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$)/;

/** The controls give out sign-in codes, so no other web site may reach them through the browser. */
export function createControls(): Hono {
  const controls = new Hono();
  controls.use(async (http, next) => {
    const addresses = [http.req.url, http.req.header("origin") ?? http.req.url];
    return addresses.every((address) => LOOPBACK_ADDRESS.test(address))
      ? next()
      : http.body(null, 403);
  }, cors());
  return controls;
}

type Steered = {
  server: RunningServer;
  clock: MovableClock;
  mailbox: Mailbox;
  onClockMoved(): void;
};

export function addServerControls(
  controls: Hono,
  { server, clock, mailbox, onClockMoved }: Steered,
): void {
  controls.get("/mail", (http) => http.json(mailbox.mails.slice(0, 20)));

  controls.post("/clock", async (http) => {
    const { atMs } = z.object({ atMs: z.number() }).parse(await http.req.json());
    if (atMs > clock.nowMs()) {
      clock.advanceTo(Math.ceil(atMs));
      onClockMoved();
    }
    return http.json({ nowMs: clock.nowMs() });
  });

  controls.post("/jobs", async (http) => {
    await server.runDueJobs();
    return http.json({});
  });

  controls.post("/roles", async (http) => {
    const { email, role } = z
      .object({ email: emailAddress, role: z.enum(ROLES) })
      .parse(await http.req.json());
    await inTransaction(server.context.db, async (db) =>
      grantRole(db, await findOrCreateUser(db, email, clock.nowMs()), role),
    );
    return http.json({});
  });
}
