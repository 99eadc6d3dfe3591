import type { Host } from "../device/standInTools";
import { DEV_PORTS } from "../ports";
import { openBrowserDatabase } from "./browserDatabase";

/** `?phone=NAME` is another phone, with its own sign-in and data. */
export function createBrowserHost(query: URLSearchParams): Host {
  const ownName = (name: string) => `${query.get("phone") ?? "first"}-${name}`;
  const urlOf = (name: "server" | "controls") =>
    `http://127.0.0.1:${Number(query.get(`${name}Port`) ?? DEV_PORTS[name])}`;
  return {
    serverUrl: urlOf("server"),
    controlsUrl: urlOf("controls"),
    fetch: (url, init) => fetch(url, init),
    WebSocket,
    newId: () => crypto.randomUUID(),
    openDatabase: (name) => openBrowserDatabase(ownName(name)),
    locale: {
      languageTags: [...navigator.languages],
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      usesMiles: false,
      usesPounds: false,
    },
    storage: {
      getItem: (key) => localStorage.getItem(ownName(key)),
      setItem: (key, value) => localStorage.setItem(ownName(key), value),
      removeItem: (key) => localStorage.removeItem(ownName(key)),
    },
  };
}
