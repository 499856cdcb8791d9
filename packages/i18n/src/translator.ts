import {
  formatMoney,
  localDay,
  Refusal,
  toAsciiDigits,
  utcTime,
  type Category,
  type Day,
  type Language,
  type Minor,
  type MoneyStyle,
  type Period,
} from "@daybook/core";
import { I18n, useMakePlural, type MakePlural } from "i18n-js";
import type { Catalog, TextKey } from "./catalog";
import { directionOf, type Direction } from "./languages";

export type TextValues = Record<string, string | number>;

const DAY_STYLES = {
  /** 6 Jan 2027 */
  medium: { day: "numeric", month: "short", year: "numeric" },
  /** 6 Jan */
  short: { day: "numeric", month: "short" },
  /** Wed, 6 Jan 2027 */
  weekday: { weekday: "short", day: "numeric", month: "short", year: "numeric" },
  /** January 2027 */
  month: { month: "long", year: "numeric" },
  /** January */
  monthName: { month: "long" },
  /** J */
  monthLetter: { month: "narrow" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = keyof typeof DAY_STYLES;

/** Words, numbers and dates in one language. The app has one; each statement or reminder may have its own. */
export interface Translator {
  language: Language;
  /** The language with the device's region, which shapes numbers and dates. */
  locale: string;
  direction: Direction;
  /** Fills `%{name}` from `values`, and picks the plural form by `values.count`. */
  t: (key: TextKey, values?: TextValues) => string;
  money: (amount: Minor, currency: string, style?: MoneyStyle) => string;
  number: (value: number) => string;
  percent: (fraction: number) => string;
  day: (day: Day, style?: DayStyle) => string;
  period: (period: Period) => string;
  /** An ISO moment, on the device's clock. */
  moment: (moment: string) => string;
  currencyName: (currency: string) => string;
  categoryName: (category: Pick<Category, "name" | "preset">) => string;
  /** A sentence for a `Refusal`, or a general one for any other error. */
  explain: (error: unknown) => string;
}

/** Makes each value once, since `Intl` formatters are slow to build and to run. */
function remembered<Key, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const made = new Map<Key, Value>();
  return (key) => {
    if (!made.has(key)) made.set(key, make(key));
    return made.get(key)!;
  };
}

export function createTranslator(
  language: Language,
  catalog: Catalog,
  pluralizer: MakePlural,
  region?: string | null,
): Translator {
  const locale = region && /^[A-Z]{2}$/.test(region) ? `${language}-${region}` : language;
  const numbers = new Intl.NumberFormat(locale);
  const percents = new Intl.NumberFormat(locale, { style: "percent", maximumFractionDigits: 1 });
  const times = remembered(() => new Intl.DateTimeFormat(locale, { hour: "numeric", minute: "2-digit" }));
  const days = remembered((style: DayStyle) => {
    const format = new Intl.DateTimeFormat(`${locale}-u-ca-gregory`, {
      ...DAY_STYLES[style],
      timeZone: "UTC",
    });
    return remembered((day: Day) => format.format(utcTime(day)));
  });

  const i18n = new I18n({ [language]: catalog }, { locale: language, defaultLocale: language });
  i18n.pluralization.register(language, useMakePlural({ pluralizer, includeZero: false }));
  // One pass, so that a name which looks like a placeholder stays as it was typed.
  i18n.interpolate = (_, message, values) =>
    message.replace(/%\{(\w+)\}/g, (placeholder, name: string) => {
      const value: unknown = values[name];
      return typeof value === "number" ? numbers.format(value) : String(value ?? placeholder);
    });
  const plainText = remembered((key: string) => i18n.t(key));
  const t: Translator["t"] = (key, values) => (values ? i18n.t(key, values) : plainText(key));
  const day: Translator["day"] = (value, style = "medium") => days(style)(value);

  return {
    language,
    locale,
    direction: directionOf(language),
    t,
    day,
    money: (amount, currency, style) => formatMoney(amount, currency, locale, style),
    number: (value) => numbers.format(value),
    percent: (fraction) => percents.format(fraction),
    period: ({ from, to }) =>
      from === to ? day(from) : t("common.period", { from: day(from), to: day(to) }),
    moment: (moment) => `${day(localDay(new Date(moment)))} ${times(null).format(new Date(moment))}`,
    currencyName: remembered((currency: string) => {
      const options = {
        style: "currency",
        currency,
        currencyDisplay: "name",
        minimumFractionDigits: 0,
        maximumFractionDigits: 0,
      } as const;
      return toAsciiDigits(new Intl.NumberFormat(locale, options).format(1)).replace("1", "").trim();
    }),
    categoryName: ({ name, preset }) =>
      preset && Object.hasOwn(catalog.presets, preset) ? t(`presets.${preset}` as TextKey) : name,
    explain: (error) => {
      if (!(error instanceof Refusal) || !Object.hasOwn(catalog.errors, error.code))
        return t("errors.unexpected");
      const { values } = error;
      return t(
        `errors.${error.code}` as TextKey,
        values.day ? { ...values, day: day(String(values.day)) } : values,
      );
    },
  };
}
