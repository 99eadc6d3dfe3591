import { utcDay } from "@stomp/rules/time";
import { APPLICATION } from "./professionals";
import { startTestServer } from "./testServer";

/** A test server with a listed professional, and an athlete who is not yet their client. */
export async function openPractice() {
  const server = await startTestServer();

  async function addProfessional(details = {}) {
    const professional = await server.signIn({ role: "pro" });
    await professional.api.professionals.applications.apply({ ...APPLICATION, ...details });
    return professional;
  }

  const pro = await addProfessional();
  const client = await server.signIn();
  const nowMs = server.clock.nowMs();
  return {
    server,
    addProfessional,
    pro,
    client,
    asPro: pro.api.professionals.pro,
    asClient: client.api.professionals.client,
    nowMs,
    today: utcDay(nowMs),
  };
}
