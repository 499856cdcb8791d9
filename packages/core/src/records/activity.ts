import { changedFields, operationOf, type Change, type Operation } from "./changes";
import type { AnyRecord, Entity } from "./entities";
import { fieldOf, traitsOf } from "./traits";

export type FieldValues = Record<string, unknown>;

/** What a change did, as values that each reader's language words for itself. */
export interface ActivityDetails {
  /** Enough of the record to recognise it by. */
  subject: FieldValues;
  /** The old and new values of the fields that an edit changed. */
  before?: FieldValues;
  after?: FieldValues;
  /** The whole version that lost a conflict. */
  loser?: FieldValues;
}

export interface Activity {
  /** The change's id, so that the device's line and the server's are one. */
  id: string;
  bookId: string;
  /** Null for a guest. */
  userId: string | null;
  action: Operation;
  entity: Entity;
  entityId: string;
  at: string;
  details: ActivityDetails;
}

const IDENTIFYING_FIELDS = [
  "type",
  "flag",
  "kind",
  "direction",
  "partyId",
  "categoryId",
  "loanId",
  "billId",
  "preset",
];

function valuesOf(record: AnyRecord, fields: (string | undefined)[], keepEmpty: boolean): FieldValues {
  const values: FieldValues = {};
  for (const field of fields) {
    const value = field && fieldOf(record, field);
    // A logo is too large to log, so only its presence is.
    if (field && (value || keepEmpty)) values[field] = field === "logo" ? Boolean(value) : value;
  }
  return values;
}

export function describeChange(change: Change): ActivityDetails {
  const { entity, before, after } = change;
  const { label, amount, happenedOn } = traitsOf(entity);
  const subject = valuesOf(after, [label, amount, happenedOn, ...IDENTIFYING_FIELDS], false);
  if (!before || operationOf(change) === "delete") return { subject };
  const fields = changedFields(entity, before, after);
  return { subject, before: valuesOf(before, fields, true), after: valuesOf(after, fields, true) };
}
