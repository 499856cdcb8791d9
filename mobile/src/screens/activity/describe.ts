import {
  entryKind,
  traitsOf,
  transactionKind,
  type Activity,
  type Category,
  type Entity,
  type FieldValues,
  type LedgerEntry,
  type Transaction,
} from "@daybook/core";
import { isEmpty, labelOf, shownFields, valueOf, type Reader } from "./fieldWords";

/** A change in the reader's language. */
export interface Description {
  /** "Added", "Changed" and so on. */
  action: string;
  /** The kind of record, such as "Sale". */
  title: string;
  /** What tells it from others of its kind. */
  marks: string[];
  amount: string | undefined;
  /** One line for each changed field, with the old and the new value. */
  changes: string[];
  /** The version that lost a conflict, one line a field. */
  loser: string[];
}

function titleOf(entity: Entity, subject: FieldValues, reader: Reader): string {
  const { t } = reader.translator;
  if (entity === "transaction") return t(`kinds.${transactionKind(subject as Transaction)}`);
  if (entity === "ledgerEntry") return t(`kinds.${entryKind(subject as LedgerEntry)}`);
  if (entity === "partyNotice") return valueOf("kind", subject.kind, reader);
  if (entity === "book" || entity === "category" || entity === "party") return t(`fields.${entity}`);
  return t(`activity.entities.${entity}`);
}

function marksOf(entity: Entity, subject: FieldValues, reader: Reader): string[] {
  if (entity === "category") return [reader.translator.categoryName(subject as Category)];
  const { label, happenedOn, references = {} } = traitsOf(entity);
  const fields = [entity === "loan" && "direction", ...Object.keys(references), label, happenedOn];
  return fields.flatMap((field) => (field && subject[field] ? valueOf(field, subject[field], reader) : []));
}

/** All that a record holds, one line a field. */
export function describeRecord(record: FieldValues, reader: Reader): string[] {
  const { t } = reader.translator;
  const lines = shownFields(record)
    .filter((field) => !isEmpty(record[field]) && (record[field] !== false || field === "active"))
    .map((field) =>
      t("documents.labelled", {
        label: labelOf(field, reader),
        value: valueOf(field, record[field], reader),
      }),
    );
  return record.deletedAt ? [t("common.deleted"), ...lines] : lines;
}

export function describe(
  { entity, action, details }: Pick<Activity, "entity" | "action" | "details">,
  reader: Reader,
): Description {
  const { t } = reader.translator;
  const { subject, before = {}, after = {}, loser } = details;
  const { amount } = traitsOf(entity);
  const actions = { create: "activity.added", update: "activity.changed", delete: "common.deleted" } as const;
  return {
    action: t(before.deletedAt && !after.deletedAt ? "common.restored" : actions[action]),
    title: titleOf(entity, subject, reader),
    marks: marksOf(entity, subject, reader),
    amount: amount && subject[amount] ? valueOf(amount, subject[amount], reader) : undefined,
    changes: shownFields(after).map((field) =>
      t("activity.change", {
        label: labelOf(field, reader),
        before: valueOf(field, before[field], reader),
        after: valueOf(field, after[field], reader),
      }),
    ),
    loser: loser ? describeRecord(loser, reader) : [],
  };
}
