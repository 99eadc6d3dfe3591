import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { UnreachableError } from "../../data/failure";
import type { ShareSheet } from "../../device/media";

/** What a file system or a file URL would read as more than part of a name. */
const RESERVED_CHARACTERS = /[\\/:*?"<>|#%]/g;

export function createShareSheet(): ShareSheet {
  const sharedFolder = new Directory(Paths.cache, "shared");
  // The receiving app may read a file after the sheet has closed, so files stay until the next start.
  if (sharedFolder.exists) sharedFolder.delete();

  function newFile(name: string): File {
    const folder = new Directory(sharedFolder, randomUUID());
    folder.create({ intermediates: true });
    return new File(folder, name.replace(RESERVED_CHARACTERS, "-"));
  }

  return {
    async shareText(message) {
      await Share.share({ message });
    },
    async shareFile({ name, mimeType, content }) {
      const file = newFile(name);
      file.create();
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
    async shareDownload({ name, mimeType, url, headers }) {
      const file = await File.downloadFileAsync(url, newFile(name), { headers }).catch((cause) => {
        throw new UnreachableError("The download did not finish.", { cause });
      });
      await shareAsync(file.uri, { mimeType });
    },
  };
}
