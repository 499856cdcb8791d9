import type { Language } from "@daybook/core";

/** Each family with the letters that it is fetched for. The first that has a letter draws it. */
export const FAMILIES = {
  NotoSansArabic: /[\u0600-\u06ff\u0750-\u08ff\ufb50-\ufdff\ufe70-\ufefc]/,
  NotoSansDevanagari: /[\u0900-\u097f]|\p{sc=Devanagari}/u,
  NotoSansBengali: /[\u0980-\u09ff]/,
  NotoSansThai: /[\u0e00-\u0e7f]/,
  NotoSansHebrew: /\p{sc=Hebrew}/u,
  NotoSans: /./u,
  NotoEmoji: /[\p{Extended_Pictographic}\p{Emoji_Component}]/u,
  NotoSansSC: /[\u2010-\u2bff\u2e80-\u9fff\uf900-\uffef\u{20000}-\u{3ffff}]/u,
  NotoSansJP: /[\u2010-\u2bff\u2e80-\u9fff\uf900-\uffef\u{20000}-\u{3ffff}]/u,
};

export type Family = keyof typeof FAMILIES;

/** The others are large or seldom bold, and are thickened by an outline instead. */
const WITH_BOLD = ["NotoSans", "NotoSansArabic", "NotoSansDevanagari", "NotoSansBengali"] as const;

/** A font file's name in its `@expo-google-fonts` package. */
export type Face = `${Family}_400Regular` | `${(typeof WITH_BOLD)[number]}_600SemiBold`;

export type FontSource = (face: Face) => Promise<Uint8Array>;

const IN_ORDER = Object.keys(FAMILIES) as Family[];

const REGULAR_FACES = new Map(IN_ORDER.map((family): [Family, Face] => [family, `${family}_400Regular`]));
const BOLD_FACES = new Map(WITH_BOLD.map((family): [Family, Face] => [family, `${family}_600SemiBold`]));

export const faceOf = (family: Family, bold: boolean): Face =>
  (bold && BOLD_FACES.get(family)) || REGULAR_FACES.get(family)!;

const JAPANESE_FIRST: Family[] = [...IN_ORDER.filter((family) => family !== "NotoSansSC"), "NotoSansSC"];

/** Chinese and Japanese share letters that they draw differently. */
export const familiesFor = (language: Language): Family[] => (language === "ja" ? JAPANESE_FIRST : IN_ORDER);
