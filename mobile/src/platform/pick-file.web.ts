import { getDocumentAsync } from "expo-document-picker";
import type { PickedFile } from "./pick-file";

export async function pickFile(checkSize?: (size: number) => void): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  URL.revokeObjectURL(asset.uri);
  checkSize?.(asset.file.size);
  return { name: asset.name, bytes: new Uint8Array(await asset.file.arrayBuffer()) };
}
