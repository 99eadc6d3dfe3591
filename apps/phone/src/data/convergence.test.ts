import { signedInPhone, type Phone } from "@stomp/dev/testing/phone";
import { seededRandom } from "@stomp/rules/seededRandom";
import type { Random } from "@stomp/rules/territory/zones";
import { DAY_MS, MINUTE_MS } from "@stomp/rules/time";
import { listRecords, saveRecords } from "./records";

const STEP_COUNT = 80;
const RECORD_COUNT = 12;
const CLOCK_ERRORS_MS = [0, 365 * DAY_MS, -3 * DAY_MS];

/** Loses requests, loses replies and repeats requests, until it is mended. */
function breakNetwork({ tools }: Phone, random: Random) {
  const { fetch } = tools;
  tools.fetch = async (url, init) => {
    const luck = random();
    if (luck < 0.3) throw new TypeError("The request was lost.");
    const response = await fetch(url, init);
    if (luck < 0.5) throw new TypeError("The reply was lost.");
    return luck < 0.7 ? fetch(url, init) : response;
  };
  return () => (tools.fetch = fetch);
}

async function valuesOn({ session }: Phone) {
  const records = await listRecords(session.db, "preference");
  return new Map(
    records.filter(({ id }) => id.startsWith("example")).map(({ id, body }) => [id, body.value]),
  );
}

test.each([1, 2, 3])(
  "three phones with wrong clocks, restarts and a poor network end with every latest edit (seed %i)",
  async (seed) => {
    const random = seededRandom(seed);
    const first = await signedInPhone();
    const phones = [first, await signedInPhone(first), await signedInPhone(first)];
    phones.forEach(({ device }, index) => device.clock.advance(CLOCK_ERRORS_MS[index]));
    const mends = phones.map((phone, index) =>
      breakNetwork(phone, seededRandom(10 * seed + index)),
    );
    const latest = new Map<string, number>();

    for (let step = 0; step < STEP_COUNT; step++) {
      const phone = phones[Math.floor(random() * phones.length)];
      const id = `example${Math.floor(random() * RECORD_COUNT)}`;
      const body = random() < 0.2 ? null : { value: step };
      await phone.setOnline(random() < 0.6);
      await saveRecords(phone.session, [{ kind: "preference", id, body }]);
      if (body) latest.set(id, step);
      else latest.delete(id);

      await phone.sync();
      if (random() < 0.15) await phone.restart();
      await Promise.all(phones.map(({ session }) => session.sync.run()));
      await first.tools.moveClockTo(first.device.clock.nowMs() + MINUTE_MS);
      for (const { device } of phones.slice(1)) device.clock.advance(MINUTE_MS);
    }
    for (const mend of mends) mend();
    for (const phone of [...phones, ...phones]) {
      await phone.setOnline(true);
      await phone.sync();
    }

    expect(await Promise.all(phones.map(valuesOn))).toEqual([latest, latest, latest]);
  },
);
