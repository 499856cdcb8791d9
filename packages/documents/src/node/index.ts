import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import type { FontSource } from "../pdf/faces";

/** Reads a font from its installed package. */
export const installedFonts: FontSource = (face) => {
  const [family, weight] = face.split("_");
  const name = family!.replace(/(?<=[a-z])[A-Z]/g, "-$&").toLowerCase();
  // The Bengali package is an older one, with no folders: fontkit puts the newer font's reph on the wrong letter.
  const folder = family === "NotoSansBengali" ? "" : `${weight}/`;
  return readFile(createRequire(import.meta.url).resolve(`@expo-google-fonts/${name}/${folder}${face}.ttf`));
};
