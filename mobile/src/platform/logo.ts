import { LOGO_LIMIT, Refusal } from "@daybook/core";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

/** Sharp at the size that a statement prints it. A photograph may need the smaller one to fit its record. */
const SIDES = [320, 180];

async function scaledDown(uri: string): Promise<string> {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const longest = Math.max(original.width, original.height);
  for (const side of SIDES) {
    const scale = Math.min(1, side / longest);
    const size = { width: Math.ceil(original.width * scale), height: Math.ceil(original.height * scale) };
    const image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
    const logo = `data:image/png;base64,${(await image.saveAsync({ format: SaveFormat.PNG, base64: true })).base64}`;
    if (logo.length <= LOGO_LIMIT) return logo;
  }
  throw new RangeError("The logo is too large");
}

/** A picture from the library as a small PNG data URI, or null if none was chosen. */
export async function pickLogo(): Promise<string | null> {
  try {
    const picked = (await launchImageLibraryAsync({ mediaTypes: "images" })).assets?.[0];
    return picked ? await scaledDown(picked.uri) : null;
  } catch {
    throw new Refusal("logoBroken");
  }
}
