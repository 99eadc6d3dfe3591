import type { Decision } from "@stomp/contract/championships/reviews";
import type { ChampionshipDraft } from "@stomp/contract/championships/schemas";
import { deadlineMs } from "@stomp/rules/championships/championship";
import { HOME, START_MS, trackFrom } from "@stomp/rules/testing/tracks";
import { HOUR_MS } from "@stomp/rules/time";
import type { Outcome } from "../server/standIns/fakePayments";
import { buildChampionship } from "./championshipBuilders";
import { startMoneyServer } from "./money";

export const ELIGIBLE = { birthDay: "1990-01-01", heightCm: 180, kg: 100 };

/** A straight run that starts some hours after a test's championship does. */
export function runOf(distanceM: number, hour = 0, speedMps?: number) {
  return trackFrom(HOME, START_MS + hour * HOUR_MS)
    .east(distanceM, speedMps)
    .build();
}

/** A published championship. Unless it is given a later start, it has been live for eight hours. */
export async function startChampionship(overrides: Partial<ChampionshipDraft> = {}) {
  const server = await startMoneyServer();
  const host = await server.signIn({ role: "organiser" });
  const { organiser, reviews, listStandings } = host.api.championships;
  const terms = buildChampionship(overrides.startAtMs ?? START_MS, overrides);
  const { id } = terms;
  await organiser.save(terms);
  await organiser.publish({ id });

  async function addAthlete(details?: Parameters<typeof server.signIn>[0]) {
    const athlete = await server.signIn(details);
    const { championships, payments, notifications } = athlete.api;
    return {
      ...athlete,
      championships,
      join: (eligibility = ELIGIBLE) => championships.join({ id, eligibility }),
      submit: (photoId: string | null = null) => championships.submit({ id, photoId }),
      readEntry: async () => (await championships.get({ id })).entry,
      listNews: async () => (await notifications.list({})).items.map(({ params }) => params),
      async pay(outcome: Outcome = "approve") {
        const payment = await championships.pay({ id });
        server.payments.decide(outcome, payment.id);
        return payments.check({ id: payment.id });
      },
    };
  }

  async function passTo(atMs: number) {
    server.clock.advanceTo(atMs);
    await server.runDueJobs();
  }

  const readFirstReview = async () => (await reviews.list({})).items[0]!;
  return {
    server,
    id,
    terms,
    host,
    organiser,
    reviews,
    addAthlete,
    passTo,
    readFirstReview,
    async addEntrant(details?: Parameters<typeof addAthlete>[0]) {
      const athlete = await addAthlete(details);
      await athlete.join();
      if (terms.feeCents) await athlete.pay();
      return athlete;
    },
    async decide(decision: Decision, text = "Checked") {
      await reviews.decide({ id: (await readFirstReview()).id, decision, text });
    },
    async close() {
      await passTo(deadlineMs(terms) + 1);
      await organiser.close({ id });
    },
    listStandings: async () => (await listStandings({ id })).items,
    listScores: async () => (await listStandings({ id })).items.map(({ score }) => score),
  };
}
