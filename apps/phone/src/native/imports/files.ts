import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Linking } from "react-native";
import type { ChosenFile, Files } from "../../device/imports";

const FILE_ADDRESS = /^(file|content):/;

export function createFiles(): Files {
  const waiting: ChosenFile[] = [];
  let listener: ((file: ChosenFile) => void) | null = null;

  function receive(url: string | null): void {
    if (!url || !FILE_ADDRESS.test(url)) return;
    const file = chosenFile(url, new File(url).name);
    if (listener) listener(file);
    else waiting.push(file);
  }
  void Linking.getInitialURL().then(receive);
  Linking.addEventListener("url", ({ url }) => receive(url));

  return {
    async pick() {
      // Neither system knows a media type for FIT or TCX, so a filter would grey them out.
      const { assets } = await getDocumentAsync({ type: "*/*", multiple: true });
      return (assets ?? []).map(({ uri, name }) => chosenFile(uri, name));
    },
    onOpened(newListener) {
      listener = newListener;
      for (const file of waiting.splice(0)) newListener(file);
      return () => (listener = null);
    },
  };
}

function chosenFile(uri: string, name: string): ChosenFile {
  return {
    name,
    async upload({ url, headers, onProgress }) {
      const { body, status } = await new File(uri).upload(url, {
        headers,
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
      });
      return new Response(body, { status });
    },
  };
}
