import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

export interface OutgoingFile {
  /** A safe file name, with its extension. */
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** Opens the share sheet once the file is written whole. In a browser, downloads it. */
export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const folder = new Directory(Paths.cache, "shared");
  folder.create({ idempotent: true });
  // expo-file-system leaves these three unescaped, and Android then refuses the address.
  const file = new File(folder, name.replaceAll("[", "(").replaceAll("]", ")").replaceAll("^", "_"));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Opens the share sheet. A browser that has none copies the text. */
export async function shareText(message: string): Promise<"shared" | "copied" | "cancelled"> {
  return (await Share.share({ message })).action === Share.dismissedAction ? "cancelled" : "shared";
}
