import { signedInPhone, type Phone } from "./phone";
import { APPLICATION } from "./professionals";

/** A listed professional's phone and an athlete's, with no screen mounted. */
export async function practicePhones(): Promise<{ pro: Phone; client: Phone; clientName: string }> {
  const pro = await signedInPhone({ role: "pro" });
  await pro.session.api.professionals.applications.apply(APPLICATION);
  const client = await signedInPhone();
  const { handle } = await client.session.api.account.get();
  return { pro, client, clientName: `@${handle}` };
}

/** Puts down whichever phone is on screen, and opens the app on this one. */
export async function pickUp(phone: Phone): Promise<void> {
  await phone.restart();
  await phone.session.sync.run();
  await phone.show();
}
