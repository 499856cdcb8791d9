import { zipSync } from "fflate";
import { distinctNames } from "../distinctNames";

/** The files are stored as they are, since a PDF is already compressed. */
export function zipOf(files: readonly { name: string; bytes: Uint8Array }[]): Uint8Array {
  const names = distinctNames(
    files.map(({ name }) => name),
    (name, number) => name.replace(/\.\w+$/, ` (${number})$&`),
  );
  return zipSync(Object.fromEntries(files.map(({ bytes }, i) => [names[i]!, bytes])), { level: 0 });
}
