import { startTestServer } from "@stomp/dev/testing/testServer";
import { expect, test } from "vitest";

test("a stale answer withdraws consent but never widens it", async () => {
  const athlete = await (await startTestServer()).signIn({ consents: { social: true } });

  const { consents } = await athlete.api.account.setConsents({
    changes: { social: false, rankingVisible: true },
    seenVersion: 0,
  });

  expect(consents).toMatchObject({ social: false, rankingVisible: false });
});
