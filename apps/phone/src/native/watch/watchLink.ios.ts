import { Directory, File, Paths } from "expo-file-system";
import {
  getIsPaired,
  getIsWatchAppInstalled,
  getReachability,
  sendMessage,
  transferUserInfo,
  watchEvents,
} from "react-native-watch-connectivity";
import type { WatchLink } from "../../device/watch";

export const watchLink: WatchLink = {
  name: "Apple Watch",

  async readPairing() {
    if (!(await getIsPaired())) return "unpaired";
    if (!(await getIsWatchAppInstalled())) return "appMissing";
    return (await getReachability()) ? "connected" : "installed";
  },

  // It fails whenever the watch app is closed, which is most of the time.
  send: (line) => sendMessage({ line }, undefined, () => {}),
  queue: (line) => transferUserInfo({ line }),

  // The library's list of arrivals is lost with the app, while its folder is not.
  async takeWorkouts() {
    const folder = new Directory(Paths.document, "FilesReceived");
    const files = folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
    return Promise.all(files.map((file) => file.text().finally(() => file.delete())));
  },

  deliverTo({ onLine, onWorkout }) {
    watchEvents.on<{ line: string }>("message", ({ line }) => void onLine(line));
    watchEvents.on("file-received", () => void onWorkout());
  },
};
