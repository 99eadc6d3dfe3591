import { themePreference } from "@stomp/contract/account/preferences";
import { recordsChannel } from "@stomp/contract/sync/channels";
import { newPhone, signedInPhone, type Phone } from "@stomp/dev/testing/phone";
import { HOUR_MS } from "@stomp/rules/time";
import { waitFor } from "@testing-library/react-native";
import { realtimeOf } from "./realtime";

async function startListening() {
  const phone = await newPhone();
  const sockets: WebSocket[] = [];
  const { openSocket } = phone.device;
  phone.device.openSocket = (url) => {
    sockets.unshift(openSocket(url));
    return sockets[0]!;
  };
  await phone.signIn();

  const catchUp = jest.fn();
  realtimeOf(phone.session).subscribe(recordsChannel, phone.session.userId, {
    onEvent() {},
    catchUp,
  });
  await waitFor(() => expect(catchUp).toHaveBeenCalled());
  return { phone, sockets, catchUp: catchUp.mockClear() };
}

/** Time passes at once, so the socket that opens with the app never gets an answer. */
function reopenWithoutAnswer({ device }: Phone, durationMs: number): void {
  device.foreground.set(false);
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  device.foreground.set(true);
  jest.advanceTimersByTime(durationMs);
  device.foreground.set(false);
  jest.useRealTimers();
}

test("a change on one phone reaches another that is open", async () => {
  const { phone } = await startListening();
  const second = await signedInPhone({ email: phone.email });
  await phone.sync();

  await second.session.preferences.set(themePreference, "light");

  await waitFor(() => expect(phone.session.preferences.get(themePreference)).toBe("light"));
});

test("a dropped socket comes back with a renewed token and catches up", async () => {
  const { phone, sockets, catchUp } = await startListening();
  await phone.tools.moveClockTo(phone.device.clock.nowMs() + HOUR_MS);

  sockets[0]!.close();

  await waitFor(() => expect(catchUp).toHaveBeenCalled());
  expect(sockets[0]!.readyState).toBe(sockets[0]!.OPEN);
});

test("the app polls every 15 s while its socket is down", async () => {
  const { phone, catchUp } = await startListening();

  reopenWithoutAnswer(phone, 30_000);

  expect(catchUp).toHaveBeenCalledTimes(2);
});

test("a socket that stays silent is replaced", async () => {
  const { phone, sockets } = await startListening();

  reopenWithoutAnswer(phone, 40_000);

  expect(sockets).toHaveLength(3);
});

test("leaving the screen closes the socket", async () => {
  const { phone, sockets } = await startListening();

  phone.device.foreground.set(false);

  await waitFor(() => expect(sockets[0]!.readyState).toBe(sockets[0]!.CLOSED));
});
