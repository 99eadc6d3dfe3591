import type { ImportsServices } from "@stomp/server/services/imports/importsServices";
import { createFakeGarmin } from "./fakeGarmin";
import { createFakeZepp } from "./fakeZepp";
import type { StandInTools } from "./standIn";

export function createImportsStandIns({ clock, controls }: StandInTools) {
  const fakeGarmin = createFakeGarmin(clock);
  const fakeZepp = createFakeZepp(clock);

  controls.post("/providers/allow", async (http) => {
    const { url } = await http.req.json<{ url: string }>();
    return http.json((url.startsWith("https://garmin") ? fakeGarmin : fakeZepp).oauth.allow(url));
  });
  controls.post("/providers/garmin/push", async (http) =>
    http.json({ path: fakeGarmin.pushPath, body: fakeGarmin.pushOf(await http.req.json()) }),
  );
  controls.post("/providers/zepp/workouts", async (http) => {
    fakeZepp.record(await http.req.json());
    return http.json({});
  });
  // The archive benchmark asks for this.
  controls.get("/peak-memory", (http) => http.text(String(process.resourceUsage().maxRSS)));

  const services: ImportsServices = {
    activityProviders: { garmin: fakeGarmin.adapter, zepp: fakeZepp.adapter },
  };
  return { ...services, fakeGarmin, fakeZepp };
}
