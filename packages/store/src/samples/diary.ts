import {
  addDays,
  addMonths,
  decimalsOf,
  daysBetween,
  newId,
  partsOf,
  presetCategoryId,
  utcTime,
  type Book,
  type CategoryPreset,
  type Day,
  type DraftOf,
  type Entity,
  type TransactionType,
} from "@daybook/core";

/** Roughly how many units of a currency buy what one dollar does, where that is far from one. */
const UNITS_PER_DOLLAR: [units: number, currencies: string][] = [
  [5, "AED BRL CNY DKK GHS HKD ILS MAD MYR NOK PEN PLN QAR RON SAR SEK"],
  [20, "BDT CZK EGP ETB INR MXN PHP THB TRY TWD UAH ZAR"],
  [100, "DZD HUF ISK JPY KES KZT LKR NPR PKR RSD RUB"],
  [1000, "ARS CLP COP IQD KRW NGN RWF TZS UGX XAF XOF"],
  [10000, "IDR IRR LAK LBP PYG UZS VND"],
];

export interface SampleDay {
  date: Day;
  dayOfMonth: number;
  /** Sunday is 0. */
  weekday: number;
}

/** Collects a year of made-up records for one book. The same day always gives the same figures. */
export class Diary {
  readonly drafts: { [E in Entity]?: DraftOf<E>[] } = {};
  readonly days: SampleDay[];
  private seed = 4870;

  constructor(
    readonly book: Book,
    readonly today: Day,
  ) {
    const first = addMonths(today, -12);
    this.days = Array.from({ length: daysBetween(first, today) + 1 }, (_, i) => {
      const date = addDays(first, i);
      return { date, dayOfMonth: partsOf(date)[2], weekday: new Date(utcTime(date)).getUTCDay() };
    });
  }

  random(): number {
    this.seed = (this.seed * 48_271) % 2_147_483_647;
    return this.seed / 2_147_483_647;
  }

  /** An amount in the book's currency that is worth about `low` to `high` dollars, in round halves. */
  amount(low: number, high = low): number {
    const units =
      UNITS_PER_DOLLAR.find(([, currencies]) => currencies.includes(this.book.currency))?.[0] ?? 1;
    const dollars = Math.round((low + this.random() * (high - low)) * 2) / 2;
    return Math.ceil(dollars * units * 10 ** decimalsOf(this.book.currency));
  }

  category(preset: CategoryPreset): string {
    return presetCategoryId(this.book.id, preset);
  }

  /** Returns the new record's id. */
  add<E extends Entity>(entity: E, fields: Omit<DraftOf<E>, "id" | "bookId"> & { id?: string }): string {
    const draft = { id: newId(), bookId: this.book.id, ...fields };
    ((this.drafts[entity] ??= []) as object[]).push(draft);
    return draft.id;
  }

  record(
    type: TransactionType,
    preset: CategoryPreset | null,
    date: Day,
    amountMinor: number,
    more: Partial<DraftOf<"transaction">> = {},
  ): string {
    return this.add("transaction", {
      type,
      categoryId: preset && this.category(preset),
      date,
      amountMinor,
      ...more,
    });
  }
}
