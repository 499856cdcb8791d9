import { parseOrRefuse } from "../refusal";
import { ENTITIES, SCHEMAS, type AnyRecord, type Entity, type RecordOf } from "./entities";
import type { ZodType } from "zod";

interface Traits<Field> {
  /** Fields that name another record of the same book. */
  references?: { [F in Field & string]?: Entity };
  /** The day on which it happened, which the one-year limit applies to. */
  happenedOn?: Field;
  /** Its main amount. A book that holds one keeps its currency. */
  amount?: Field;
  /** The text by which people know it. */
  label?: Field;
  /** A closed period protects it. */
  closable?: true;
}

/** What the generic rules, sync and the activity log need to know of each entity. */
const TRAITS: { [E in Entity]: Traits<keyof RecordOf<E>> } = {
  book: { label: "name" },
  category: { label: "name" },
  party: { label: "name" },
  transaction: {
    references: { categoryId: "category", partyId: "party" },
    happenedOn: "date",
    amount: "amountMinor",
    label: "note",
    closable: true,
  },
  ledgerEntry: {
    references: { partyId: "party" },
    happenedOn: "date",
    amount: "amountMinor",
    label: "note",
    closable: true,
  },
  partyNotice: { references: { partyId: "party" } },
  loan: { happenedOn: "startDate", amount: "principalMinor", label: "counterparty" },
  repayment: { references: { loanId: "loan" }, happenedOn: "date", amount: "amountMinor" },
  bill: { references: { categoryId: "category" }, amount: "amountMinor", label: "name" },
  billPayment: { references: { billId: "bill" }, happenedOn: "paidOn", amount: "amountMinor" },
  budget: { references: { categoryId: "category" }, amount: "limitMinor" },
  goal: { amount: "targetMinor", label: "name" },
};

export const traitsOf = (entity: Entity): Traits<string> => TRAITS[entity];

export const fieldsOf = (entity: Entity): string[] => Object.keys(SCHEMAS[entity].shape);

export const fieldOf = (record: AnyRecord, field: string): unknown =>
  (record as Record<string, unknown>)[field];

/** Validates a record and fills in its defaults, or throws a `Refusal` that names the field. */
export function parseRecord<E extends Entity>(entity: E, input: unknown): RecordOf<E> {
  return parseOrRefuse(SCHEMAS[entity] as ZodType, input) as RecordOf<E>;
}

export interface Reference {
  field: string;
  entity: Entity;
  id: string;
}

/** The records that `record` names. The line that it settles is left out, as that one may be gone. */
export function referencesOf(entity: Entity, record: AnyRecord): Reference[] {
  const found: Reference[] = [];
  const references = traitsOf(entity).references ?? {};
  for (const field in references) {
    const id = fieldOf(record, field);
    if (typeof id === "string") found.push({ field, entity: references[field]!, id });
  }
  return found;
}

/** The entities that can name a record of `parent`, and the field in which they do. */
export function referrersOf(parent: Entity): { entity: Entity; field: string }[] {
  return ENTITIES.flatMap((entity) =>
    Object.entries(traitsOf(entity).references ?? {})
      .filter(([, target]) => target === parent)
      .map(([field]) => ({ entity, field })),
  );
}
