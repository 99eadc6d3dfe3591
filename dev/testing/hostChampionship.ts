import type { ChampionshipDraft } from "@stomp/contract/championships/schemas";
import { DAY_MS } from "@stomp/rules/time";
import { buildChampionship } from "./championshipBuilders";
import { signedInPhone } from "./phone";
import { openTab, press } from "./screen";

/** Publishes a championship that has been live for a day, from an organiser's phone. */
export async function hostChampionship(overrides: Partial<ChampionshipDraft> & { name: string }) {
  const host = await signedInPhone({ role: "organiser" });
  const terms = buildChampionship(host.device.clock.nowMs() - DAY_MS, overrides);
  const { organiser, reviews } = host.session.api.championships;
  await organiser.save(terms);
  await organiser.publish({ id: terms.id });
  return { ...terms, host, organiser, reviews };
}

export async function openChampionship(name: string) {
  await openTab("Compete");
  await press("Championships");
  await press(name);
}
