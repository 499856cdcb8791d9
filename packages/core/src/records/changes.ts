import { addMonths, type Day } from "../dates/days";
import { Refusal } from "../refusal";
import type { AnyRecord, Book, Entity, RecordOf } from "./entities";
import { fieldOf, fieldsOf, referencesOf, traitsOf } from "./traits";

export type Operation = "create" | "update" | "delete";

/** One record as it was and as it is to be. A deleted record is still there, with `deletedAt` set. */
export type Change = {
  [E in Entity]: { entity: E; before: RecordOf<E> | null; after: RecordOf<E> };
}[Entity];

export function operationOf({ before, after }: Change): Operation {
  if (after.deletedAt && !before?.deletedAt) return "delete";
  return before ? "update" : "create";
}

/** The fields that differ, apart from the time of the change. */
export function changedFields(entity: Entity, before: AnyRecord, after: AnyRecord): string[] {
  return fieldsOf(entity).filter(
    (field) => field !== "updatedAt" && fieldOf(before, field) !== fieldOf(after, field),
  );
}

/** What the rules need to know beyond the change itself. */
export interface ChangeContext {
  today: Day;
  /** The record's book as it stands before the change. Undefined while the book itself is being made. */
  book: Book | undefined;
  /** Asked only when the currency changes. */
  holdsAmounts: () => boolean;
  /** The book of a stored record, deleted or not. */
  bookIdOf: (entity: Entity, id: string) => string | undefined;
}

export function checkHappenedOn(day: Day, today: Day, field: string): void {
  if (day > today && day > addMonths(today, 12)) throw new Refusal("dateTooFar", {}, field);
}

function checkBook(before: Book | null, after: Book, context: ChangeContext): void {
  if (after.bookId !== after.id) throw new Refusal("wrongBook");
  if (after.kind === "personal" && after.deletedAt) throw new Refusal("personalBookStays");
  if (!before) return;
  if (before.kind !== after.kind || before.sample !== after.sample)
    throw new Refusal("invalidValue", {}, "kind");
  if (before.currency !== after.currency && context.holdsAmounts())
    throw new Refusal("currencyLocked", {}, "currency");
}

function checkClosedPeriod({ entity, before, after }: Change, closedThrough: Day): void {
  const isClosed = (record: AnyRecord | null): boolean =>
    record !== null && !record.deletedAt && (fieldOf(record, "date") as Day) <= closedThrough;
  if (!isClosed(before) && !isClosed(after)) return;
  const fillsInParty = (field: string): boolean => field === "partyId" && fieldOf(before!, field) === null;
  if (before && changedFields(entity, before, after).every(fillsInParty)) return;
  throw new Refusal("periodClosed", { day: closedThrough }, "date");
}

/** The rules that the device and the server both hold a change to. Throws a `Refusal`. */
export function checkChange(change: Change, context: ChangeContext): void {
  const { entity, before, after } = change;
  if (before && before.bookId !== after.bookId) throw new Refusal("wrongBook");
  if (change.entity === "book") return checkBook(change.before, change.after, context);
  if (!context.book) throw new Refusal("bookMissing");

  for (const reference of referencesOf(entity, after)) {
    if (context.bookIdOf(reference.entity, reference.id) !== after.bookId) {
      throw new Refusal("referenceMissing", {}, reference.field);
    }
  }
  const { happenedOn, closable } = traitsOf(entity);
  if (happenedOn && (!before || fieldOf(before, happenedOn) !== fieldOf(after, happenedOn))) {
    checkHappenedOn(fieldOf(after, happenedOn) as Day, context.today, happenedOn);
  }
  if (closable && context.book.closedThrough) checkClosedPeriod(change, context.book.closedThrough);
}
