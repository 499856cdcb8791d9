import { formatForTyping, parseTypedAmount, type Minor } from "@daybook/core";
import { useTranslator } from "../state/translator";
import { useBook } from "./useBook";

/** Between minor units and what stands in an amount field, in the open book's currency. */
export interface Amounts {
  toText: (amount: Minor | null | undefined) => string;
  /** Throws a `Refusal`. An `AmountField` has checked its text by the time that a form saves. */
  read: (text: string) => number;
  /** Null for an empty field. */
  readOptional: (text: string) => number | null;
  /** Null for anything that is not yet an amount, for previews while typing. */
  peek: (text: string) => number | null;
}

export function useAmounts(): Amounts {
  const { currency } = useBook();
  const { locale } = useTranslator();
  const read = (text: string): number => parseTypedAmount(text, currency, locale);
  return {
    toText: (amount) => (amount == null ? "" : formatForTyping(amount, currency, locale)),
    read,
    readOptional: (text) => (text.trim() === "" ? null : read(text)),
    peek(text) {
      try {
        return read(text);
      } catch {
        return null;
      }
    },
  };
}
