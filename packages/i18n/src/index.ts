export type { Catalog, TextKey } from "./catalog";
export * from "./languages";
export { english, loadTranslator } from "./load";
export type { DayStyle, TextValues, Translator } from "./translator";
