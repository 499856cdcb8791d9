import { getDocumentAsync } from "expo-document-picker";
import { files } from "./expo-file-system";

/** The next file dialog answers with this file. The test must mock expo-document-picker. */
export function willPick(name, content) {
  const uri = `file:///cache/DocumentPicker/${name}`;
  files.set(uri, content);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri, name }] });
  return uri;
}
