import type { ChampionshipDraft } from "@stomp/contract/championships/schemas";
import { encodeTrack } from "@stomp/rules/recording/trackFormat";
import { HOME, trackFrom } from "@stomp/rules/testing/tracks";
import { DAY_MS, HOUR_MS } from "@stomp/rules/time";
import { buildChampionship } from "./championshipBuilders";
import { signedInPhone, type Phone } from "./phone";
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

async function uploadTwoKilometres({ session, device }: Phone, speedMps: number) {
  const track = trackFrom(HOME, device.clock.nowMs() - HOUR_MS)
    .east(2000, speedMps)
    .build();
  await session.api.activities.save({
    id: device.newId(),
    sport: "run",
    track: Buffer.from(encodeTrack(track)).toString("base64"),
  });
  await session.sync.run();
}

/** A phone whose athlete has joined and run 2 km. */
export async function entrantOf(id: string, speedMps = 2.5) {
  const phone = await signedInPhone();
  await phone.session.api.championships.join({ id });
  await uploadTwoKilometres(phone, speedMps);
  return phone;
}
