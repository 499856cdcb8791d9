import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import type { FontSource } from "../pdf/faces";

/** Reads a font from its installed package. */
export const installedFonts: FontSource = (face) => {
  const [family, weight] = face.split("_");
  const name = family!.replace(/(?<=[a-z])[A-Z]/g, "-$&").toLowerCase();
  return readFile(createRequire(import.meta.url).resolve(`@expo-google-fonts/${name}/${weight}/${face}.ttf`));
};
