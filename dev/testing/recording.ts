import type { Track } from "@stomp/rules/recording/track";
import { act } from "@testing-library/react-native";
import type { Phone } from "./phone";
import { openTab, press, see } from "./screen";

export async function startRecording(sport = "Run") {
  await openTab("Record");
  await press(sport);
  await press("Start");
  await see("Pause");
}

export function travel(phone: Phone, track: Track) {
  return act(() => phone.device.location.travel(track));
}

/** Through the screens, from any tab back to Home, synced if the phone is online. */
export async function recordAndSave(phone: Phone, track: Track, sport = "Run") {
  await startRecording(sport);
  await travel(phone, track);
  await press("Finish");
  await press("Save");
  await see("Today");
  await phone.sync();
}
