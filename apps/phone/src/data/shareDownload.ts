import type { FileLabel } from "../device/media";
import type { Session } from "./session";

/** Offers a file of any size from our server, such as "/me/export", in the share sheet. */
export async function shareDownload(
  { device, renewAccessToken }: Session,
  { path, ...label }: FileLabel & { path: string },
): Promise<void> {
  // The system does the download and cannot renew a token, so it gets a fresh one.
  const headers = { authorization: `Bearer ${await renewAccessToken()}` };
  await device.shareSheet.shareDownload({ ...label, url: device.serverUrl + path, headers });
}
