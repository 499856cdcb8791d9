import type { Face, FontSource } from "@daybook/documents/pdf";
import NotoSans_400Regular from "@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf";
import NotoSans_600SemiBold from "@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf";
import NotoSansArabic_400Regular from "@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf";
import NotoSansArabic_600SemiBold from "@expo-google-fonts/noto-sans-arabic/600SemiBold/NotoSansArabic_600SemiBold.ttf";
import NotoSansDevanagari_400Regular from "@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf";
import NotoSansDevanagari_600SemiBold from "@expo-google-fonts/noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf";
import NotoSansBengali_400Regular from "@expo-google-fonts/noto-sans-bengali/NotoSansBengali_400Regular.ttf";
import NotoSansBengali_600SemiBold from "@expo-google-fonts/noto-sans-bengali/NotoSansBengali_600SemiBold.ttf";
import NotoSansThai_400Regular from "@expo-google-fonts/noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf";
import NotoSansHebrew_400Regular from "@expo-google-fonts/noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf";
import NotoEmoji_400Regular from "@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf";
import NotoSansSC_400Regular from "@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf";
import NotoSansJP_400Regular from "@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf";
import { Asset } from "expo-asset";

const FILES: Record<Face, number> = {
  NotoSans_400Regular,
  NotoSans_600SemiBold,
  NotoSansArabic_400Regular,
  NotoSansArabic_600SemiBold,
  NotoSansDevanagari_400Regular,
  NotoSansDevanagari_600SemiBold,
  NotoSansBengali_400Regular,
  NotoSansBengali_600SemiBold,
  NotoSansThai_400Regular,
  NotoSansHebrew_400Regular,
  NotoEmoji_400Regular,
  NotoSansSC_400Regular,
  NotoSansJP_400Regular,
};

/** Only the browser build ships fonts. A phone prints with its own. */
export const fetchFont: FontSource = async (face) => {
  const response = await fetch(Asset.fromModule(FILES[face]).uri);
  return new Uint8Array(await response.arrayBuffer());
};
