import { zipSync } from "fflate";
import { distinctFileNames } from "../fileNames";

/** The files are stored as they are, since a PDF is already compressed. */
export function zipOf(files: readonly { name: string; bytes: Uint8Array }[]): Uint8Array {
  const names = distinctFileNames(files.map(({ name }) => name));
  return zipSync(Object.fromEntries(files.map(({ bytes }, i) => [names[i]!, bytes])), { level: 0 });
}
