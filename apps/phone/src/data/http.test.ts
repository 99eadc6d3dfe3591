import { failureOf } from "./failure";
import { createHttp } from "./http";

function failureWhenBodyIs(body: () => Promise<string>) {
  const reply = Object.assign(new Response(), { text: body });
  const http = createHttp({ serverUrl: "", fetch: async () => reply });
  return http("/sync").catch(failureOf);
}

afterEach(() => jest.useRealTimers());

test("a reply that breaks off counts as no reply", async () => {
  const failure = failureWhenBodyIs(() => Promise.reject(new Error("The connection was lost.")));

  expect(await failure).toEqual({ kind: "unreachable" });
});

test("a reply that never ends is given up, even if aborting it does nothing", async () => {
  jest.useFakeTimers();
  const failure = failureWhenBodyIs(() => new Promise(() => {}));

  await jest.runAllTimersAsync();

  expect(await failure).toEqual({ kind: "unreachable" });
});
