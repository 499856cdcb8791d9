import { LOGO_LIMIT, Refusal } from "@daybook/core";
import { ImageManipulator, SaveFormat, type SaveOptions } from "expo-image-manipulator";
import { launchImageLibraryAsync, type ImagePickerAsset } from "expo-image-picker";

/** A way to store a logo. It gets as many pixels as a square of this side, so a wide one is as sharp. */
type Form = SaveOptions & { side: number };

const png = (side: number): Form => ({ side, format: SaveFormat.PNG });
const jpeg = (side: number, compress: number): Form => ({ side, format: SaveFormat.JPEG, compress });

// Best first. A drawn logo fits the first, without loss. JPEG would turn a transparent ground black.
const OPAQUE_FORMS = [png(320), jpeg(320, 0.9), jpeg(320, 0.7), jpeg(200, 0.7)];
const OTHER_FORMS = [320, 260, 200, 160, 130, 80].map(png);

async function scaledDown({ uri, mimeType = "" }: ImagePickerAsset): Promise<string> {
  const { width, height } = await ImageManipulator.manipulate(uri).renderAsync();
  for (const { side, ...options } of /jpe?g|hei[cf]/.test(mimeType) ? OPAQUE_FORMS : OTHER_FORMS) {
    const scale = Math.min(1, side / Math.sqrt(width * height));
    const size = { width: Math.round(width * scale) || 1, height: Math.round(height * scale) || 1 };
    const image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
    const { base64 } = await image.saveAsync({ ...options, base64: true });
    const logo = `data:image/${options.format};base64,${base64}`;
    if (logo.length <= LOGO_LIMIT) return logo;
  }
  throw new RangeError("The logo is too large");
}

/** A picture from the library as a small data URI, or null if none was chosen. */
export async function pickLogo(): Promise<string | null> {
  try {
    const picked = (await launchImageLibraryAsync({ mediaTypes: "images" })).assets?.[0];
    return picked ? await scaledDown(picked) : null;
  } catch {
    throw new Refusal("logoBroken");
  }
}
