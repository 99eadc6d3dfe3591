import type { Clock } from "@stomp/rules/time";
import type { ComponentType } from "react";
import type { LocalDb } from "./localDb";
import type { StreetMapProps } from "./streetMap";

export type Unsubscribe = () => void;

export interface SecureStore {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** A yes-or-no state of the phone. The listener hears the present state soon, and then each change. */
export interface Signal {
  subscribe(listener: (isOn: boolean) => void): Unsubscribe;
}

export type PhoneLocale = {
  languageTags: string[];
  timeZone: string;
  usesMiles: boolean;
  usesPounds: boolean;
};

export type Question = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
};

export interface Dialogs {
  confirm(question: Question): Promise<boolean>;
}

export type HapticKind = "tap" | "success" | "warning";

export interface Haptics {
  play(kind: HapticKind): void;
}

export type BaseDevice = {
  serverUrl: string;
  fetch(url: string, init?: RequestInit): Promise<Response>;
  clock: Clock;
  /** A random UUID. */
  newId(): string;
  openDatabase(name: string): Promise<LocalDb>;
  secureStore: SecureStore;
  connectivity: Signal;
  foreground: Signal;
  readLocale(): PhoneLocale;
  dialogs: Dialogs;
  haptics: Haptics;
  openSystemSettings(): Promise<void>;
  /** Opens an https address in the browser, or in the app that the address belongs to. */
  openWebPage(url: string): Promise<void>;
  /** Those whose address the build was given. */
  legalDocuments: { name: "privacyPolicy" | "terms"; open(): void }[];
  /** Null where no street map can be had. The blank grid is shown instead. */
  StreetMap: ComponentType<StreetMapProps> | null;
};
