import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

/**
 * Null if the user cancels. `checkSize` may throw before the file is read. Any type is offered, because
 * Android's providers give a CSV file half a dozen different ones.
 */
export async function pickFile(checkSize?: (size: number) => void): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  try {
    checkSize?.(copy.size);
    return { name: asset.name, bytes: await copy.bytes() };
  } finally {
    copy.delete();
  }
}
