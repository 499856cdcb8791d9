import { LOGO_LIMIT } from "@daybook/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { shareAsync } from "expo-sharing";
import { I18nManager, Share } from "react-native";
import { files } from "../testing/expo-file-system";
import { applyLanguage } from "./appearance";
import { shareFile, shareText } from "./files";
import { pickLogo } from "./logo";
import { sessionSlot } from "./session";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), reloadAppAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({ getRandomValues: (bytes) => bytes.fill(7) }));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: "png", JPEG: "jpeg" },
}));

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

test("a layout that already runs in the language's direction is not reloaded", async () => {
  await applyLanguage({ direction: "ltr" });
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test("a new direction reloads once, even where the reload does not bring it", async () => {
  const forceRTL = jest.spyOn(I18nManager, "forceRTL");
  await applyLanguage({ direction: "rtl" });
  await applyLanguage({ direction: "rtl" });
  expect(forceRTL).toHaveBeenCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test("a shared file's name has no sign that Android refuses in an address", async () => {
  await shareFile({ name: "Amina [shop]^.csv", mimeType: "text/csv", content: "a,b" });
  const [uri] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/\/Amina \(shop\)_\.csv$/);
  expect(files.get(uri)).toBe("a,b");
});

test("a text counts as shared unless its sheet was dismissed", async () => {
  const share = jest.spyOn(Share, "share");
  share.mockResolvedValueOnce({ action: Share.sharedAction });
  share.mockResolvedValueOnce({ action: Share.dismissedAction });
  expect([await shareText("Hello"), await shareText("Hello")]).toEqual(["shared", "cancelled"]);
});

test("the session is kept in the keychain until it is written as null", async () => {
  await sessionSlot.write("tokens");
  expect(await sessionSlot.read()).toBe("tokens");
  await sessionSlot.write(null);
  expect(await sessionSlot.read()).toBeNull();
});

test("an engine without `crypto` gets the phone's random numbers", () => {
  const original = Object.getOwnPropertyDescriptor(globalThis, "crypto");
  Object.defineProperty(globalThis, "crypto", { value: undefined, writable: true, configurable: true });
  require("./runtime");
  const [byte] = crypto.getRandomValues(new Uint8Array(1));
  if (original) Object.defineProperty(globalThis, "crypto", original);
  expect(byte).toBe(7);
});

describe("a logo", () => {
  /** The user picks a picture of 1600 by 400. It is saved as its size, or as too much wherever `fits` says no. */
  function willPick(mimeType, fits) {
    const saved = (size, format) =>
      fits(size, format) ? `${size.width}x${size.height}` : "A".repeat(LOGO_LIMIT);
    const image = (size) => ({
      resize: image,
      renderAsync: async () => ({
        ...size,
        saveAsync: async ({ format }) => ({ base64: saved(size, format) }),
      }),
    });
    launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri: "file:///picture", mimeType }] });
    ImageManipulator.manipulate.mockImplementation(() => image({ width: 1600, height: 400 }));
  }

  test("keeps its shape, and loses nothing more if it fits its record", async () => {
    willPick("image/jpeg", () => true);
    expect(await pickLogo()).toBe("data:image/png;base64,640x160");
  });

  test("is compressed if it is a photograph", async () => {
    willPick("image/heic", (_, format) => format === "jpeg");
    expect(await pickLogo()).toBe("data:image/jpeg;base64,640x160");
  });

  test("shrinks until it fits if it may be transparent", async () => {
    willPick("image/png", ({ width }, format) => format === "jpeg" || width <= 400);
    expect(await pickLogo()).toBe("data:image/png;base64,400x100");
  });

  test("is refused if it fits at no size", async () => {
    willPick("image/png", () => false);
    await expect(pickLogo()).rejects.toMatchObject({ code: "logoBroken" });
  });

  test("is null if the picker is cancelled", async () => {
    launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await pickLogo()).toBeNull();
  });
});
