import type { RefObject } from "react";
import type { View } from "react-native";

export type PhotoSource = "camera" | "library";

export type PickedPhoto =
  { outcome: "picked"; bytes: Uint8Array } | { outcome: "cancelled" | "denied" | "noCamera" };

export interface PhotoPicker {
  /** The photo comes upright and shrunk to the largest size that the server keeps. */
  pick(source: PhotoSource): Promise<PickedPhoto>;
}

/** `name` has an extension, which iOS goes by. Android goes by `mimeType`. */
export type FileLabel = { name: string; mimeType: string };
export type Download = FileLabel & { url: string; headers: Record<string, string> };

/** The system's share sheet. Closing it without sharing is no failure. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: FileLabel & { content: string | Uint8Array }): Promise<void>;
  /** Streams the reply into a file, never into memory, and shares that. */
  shareDownload(download: Download): Promise<void>;
}

export type MediaDevice = {
  photoPicker: PhotoPicker;
  shareSheet: ShareSheet;
  /** A mounted view as a PNG. On Android the view needs `collapsable={false}`. */
  captureView(view: RefObject<View | null>): Promise<Uint8Array>;
};
