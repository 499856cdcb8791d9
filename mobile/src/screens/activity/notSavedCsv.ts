import { fieldOf, Refusal, toDecimal, traitsOf } from "@daybook/core";
import { textRowsCsv } from "@daybook/documents";
import type { Translator } from "@daybook/i18n";
import type { NotSaved } from "@daybook/store/sync";
import { describe, describeRecord } from "./describe";
import type { Reader } from "./fieldWords";

/** A refused change carries its own names and currency, since its book may have left the device. */
export const readerOf = ({ currency, names }: NotSaved, translator: Translator): Reader => ({
  translator,
  currency,
  nameOf: (id) => names[id],
});

export const reasonOf = ({ reason, values }: NotSaved, { explain }: Translator): string =>
  explain(new Refusal(reason, values));

/** One row a refused change, with everything that was typed. */
export function notSavedCsv(items: NotSaved[], translator: Translator): string {
  const heads = [
    "fields.book",
    "fields.status",
    "fields.type",
    "fields.date",
    "fields.amount",
    "fields.currency",
    "documents.columns.details",
    "imports.columns.reason",
  ] as const;
  const rows = items.map((item) => {
    const { bookName, currency, record } = item;
    const reader = readerOf(item, translator);
    const { action, title } = describe(item, reader);
    const { happenedOn, amount } = traitsOf(item.entity);
    return [
      bookName,
      action,
      title,
      happenedOn ? String(fieldOf(record, happenedOn)) : "",
      amount && currency ? toDecimal(fieldOf(record, amount) as number, currency) : "",
      currency ?? "",
      describeRecord(record, reader).join("\n"),
      reasonOf(item, translator),
    ];
  });
  return textRowsCsv([heads.map((key) => translator.t(key)), ...rows]);
}
