import { randomUUID } from "node:crypto";
import { join } from "node:path";
import type { Consents, Role } from "@stomp/contract/account/schemas";
import { App } from "@stomp/phone/src/app/App";
import { createCore } from "@stomp/phone/src/app/createCore";
import { act, cleanup, render, screen } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import WebSocket from "ws";
import { createDeviceStandIns } from "../device/standIns";
import { createStandInTools } from "../device/standInTools";
import { SystemDialog } from "../device/SystemDialog";
import { startDevServer } from "./devServer";
import { openLocalDb } from "./openLocalDb";
import "./screen";

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

// Each test file that imports this one gets a server of its own, whose clock only moves forward.
let server: Awaited<ReturnType<typeof startDevServer>>;
const runningApps: { kill(): void; device: { reportedErrors: unknown[] } }[] = [];

beforeAll(async () => {
  server = await startDevServer();
});
afterEach(() => {
  cleanup();
  const apps = runningApps.splice(0);
  for (const app of apps) app.kill();
  // The app survives a screen that fails, but a test should not.
  const errors = apps.flatMap(({ device }) => device.reportedErrors);
  if (errors.length > 0) throw errors[0];
});
afterAll(() => server.stop());

export type Phone = Awaited<ReturnType<typeof newPhone>>;
type Athlete = { email?: string; consents?: Partial<Consents>; role?: Role };

/** A phone with a signed-in athlete and the app on screen at Home. */
export async function openApp(athlete: Athlete = {}) {
  const phone = await signedInPhone(athlete);
  await phone.show();
  return phone;
}

/** A phone with a signed-in athlete and no screen mounted. */
export async function signedInPhone(athlete: Athlete = {}) {
  const phone = await newPhone();
  await phone.signIn(athlete);
  return phone;
}

export async function newPhone() {
  const tools = createStandInTools(createJestHost());
  await tools.moveClockTo(0);
  const device = createDeviceStandIns(tools);

  const phone = {
    tools,
    device,
    core: createCore(device),
    email: "",
    get session() {
      return phone.core.auth.state.getState().session!;
    },

    async codeSentTo(email: string) {
      const mails = await tools.control<{ to: string; text: string }[]>("/mail");
      return mails.find(({ to }) => to === email)!.text.match(/\d{6}/)![0];
    },

    async signIn({ email = `${randomUUID()}@example.com`, consents = {}, role }: Athlete = {}) {
      const { auth } = phone.core;
      phone.email = email;
      if (role) await tools.control("/roles", { email, role });
      await auth.api.auth.startEmail({ email });
      await auth.signIn(
        await auth.api.auth.verifyEmail({ email, code: await phone.codeSentTo(email) }),
      );
      await phone.session.api.account.setConsents({ changes: consents, seenVersion: 0 });
      await phone.session.sync.run();
    },

    async show() {
      await phone.core.auth.resume();
      render(
        <SafeAreaProvider initialMetrics={METRICS}>
          <App core={phone.core} />
          <SystemDialog tools={tools} />
        </SafeAreaProvider>,
      );
      await screen.findAllByRole("button");
    },

    sync: () => act(() => phone.session.sync.run()),
    setOnline: (isOnline: boolean) => act(async () => device.connectivity.set(isOnline)),
    kill: () => phone.core.auth.state.getState().session?.stop(),

    /** Only what was stored survives. No screen is mounted afterwards. */
    async restart() {
      cleanup();
      phone.kill();
      // A transaction under way would keep the file locked, which a dead process cannot do.
      await new Promise((resolve) => setTimeout(resolve));
      phone.core = createCore(device);
      await phone.core.auth.resume();
    },
  };
  runningApps.push(phone);
  return phone;
}

function createJestHost() {
  const phoneId = randomUUID();
  const stored = new Map<string, string>();
  return {
    serverUrl: server.serverUrl,
    controlsUrl: server.controlsUrl,
    fetch: globalThis.nodeFetch,
    WebSocket,
    newId: randomUUID,
    openDatabase: async (name: string) => openLocalDb(join(server.folder, `${phoneId}-${name}`)),
    locale: { languageTags: ["en-GB"], timeZone: "UTC", usesMiles: false, usesPounds: false },
    storage: {
      getItem: (key: string) => stored.get(key) ?? null,
      setItem: (key: string, value: string) => void stored.set(key, value),
      removeItem: (key: string) => void stored.delete(key),
    },
  };
}
