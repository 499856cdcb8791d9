import {
  changedFields,
  checkChange,
  mayChange,
  parseRecord,
  Refusal,
  traitsOf,
  viewOf,
  type Access,
  type AnyRecord,
  type Book,
  type Change,
  type Day,
  type Entity,
  type WireChange,
} from "@daybook/core";

export interface StoredRecord {
  id: string;
  entity: Entity;
  version: number;
  writer: string | null;
  hadParty: boolean;
  staffId: string | null;
  payload: AnyRecord;
}

/** What a change is judged against. */
export interface Evidence {
  userId: string;
  arrivedAt: string;
  /** The latest day that it is anywhere on Earth. */
  today: Day;
  stored: (id: string) => StoredRecord | undefined;
  /** Whether the sending device wrote this state itself, before the change. */
  isOwn: (stored: StoredRecord) => boolean;
  accessTo: (bookId: string) => Access | undefined;
  holdsAmounts: (bookId: string) => boolean;
}

export type Verdict =
  /** The server holds the same already. */
  | { outcome: "unchanged" }
  | { outcome: "applied"; change: Change; loser?: AnyRecord }
  | { outcome: "lost"; change: Change; loser: AnyRecord };

/** The book that a change claims to be in. */
export const claimedBookId = ({ id, entity, payload }: WireChange): unknown =>
  entity === "book" ? id : typeof payload?.bookId === "string" ? payload.bookId.toLowerCase() : undefined;

/** The record as the change would leave it. What the server decides is taken from the stored row, not the sender. */
function recordAfter(
  sent: WireChange,
  before: AnyRecord | null,
  access: Access,
  evidence: Evidence,
): AnyRecord {
  const { id, entity, op, payload, carried } = sent;
  const isDelete = op === "delete" || Boolean(payload?.deletedAt);
  // A stamp in the future counts as the time of arrival, or a fast clock would win every conflict.
  const updatedAt =
    Date.parse(sent.updatedAt) > Date.parse(evidence.arrivedAt) ? evidence.arrivedAt : sent.updatedAt;
  const keepsAuthor = carried && access.role === "owner" && payload?.createdBy;
  return parseRecord(entity, {
    // Fields that the sender does not know of stay as they are, and a delete edits nothing.
    ...before,
    ...(isDelete && before && !carried ? undefined : payload),
    ...(entity === "book" && { bookId: id, ownerId: evidence.userId }),
    id,
    createdBy: before ? before.createdBy : keepsAuthor || evidence.userId,
    updatedAt,
    deletedAt: isDelete ? (before?.deletedAt ?? payload?.deletedAt ?? updatedAt) : null,
  });
}

function checkRights(access: Access, change: Change): void {
  const { before, after } = change;
  // Adding a deleted record is still adding one, and changing it on its way out is still an edit.
  const isAlsoWrite =
    after.deletedAt &&
    (!before || changedFields(change.entity, before, after).some((f) => f !== "deletedAt"));
  const asWrite = { ...change, after: { ...after, deletedAt: null } } as Change;
  if (!mayChange(access, change) || (isAlsoWrite && !mayChange(access, asWrite)))
    throw new Refusal("notAllowed");
}

function checkRules(sent: WireChange, change: Change, access: Access, evidence: Evidence): void {
  const { entity, after } = change;
  if (change.entity === "book" && change.after.sample) throw new Refusal("sampleStays");
  let book = evidence.stored(after.bookId)?.payload as Book | undefined;
  if (book && entity !== "book") {
    // The owner could reopen or restore the book anyway, and what was entered before must arrive whole.
    if (sent.carried && access.role === "owner") book = { ...book, closedThrough: null };
    else if (book.deletedAt) book = undefined;
  }
  checkChange(change, {
    today: evidence.today,
    book,
    holdsAmounts: () => evidence.holdsAmounts(after.bookId),
    bookIdOf: (parent, id) => {
      const stored = evidence.stored(id);
      return stored?.entity === parent ? stored.payload.bookId : undefined;
    },
  });
  const isInOtherCurrency = sent.currency && sent.currency !== book?.currency;
  if (isInOtherCurrency && traitsOf(entity).amount && !after.deletedAt) throw new Refusal("currencyChanged");
}

/** Decides one change against the stored row. Throws a `Refusal` to reject it. */
export function judge(sent: WireChange, evidence: Evidence): Verdict {
  const { entity } = sent;
  const stored = evidence.stored(sent.id);
  const before = stored?.payload ?? null;
  const bookId = before?.bookId ?? claimedBookId(sent);
  if (typeof bookId !== "string") throw new Refusal("invalidValue", {}, "bookId");
  const access = evidence.accessTo(bookId);
  if (!access) throw new Refusal("notAllowed");
  if (stored && (stored.entity !== entity || (claimedBookId(sent) ?? bookId) !== bookId)) {
    throw new Refusal("wrongBook");
  }

  const after = recordAfter(sent, before, access, evidence);
  const change = { entity, before, after } as Change;
  if (before) {
    const isSameAs = (record: AnyRecord | null): boolean =>
      record !== null && changedFields(entity, record, after).length === 0;
    // Two devices made the same record, or hold the same lost one. Someone who can see it learns nothing by this.
    const isSentTwice = sent.carried || sent.op === "create" || after.deletedAt;
    const view = isSentTwice ? viewOf(access, evidence.userId, entity, before) : null;
    if (isSameAs(view)) return { outcome: "unchanged" };
  }
  checkRights(access, change);
  if (before && changedFields(entity, before, after).length === 0) return { outcome: "unchanged" };
  checkRules(sent, change, access, evidence);

  const isConflict = stored && stored.version > (sent.baseVersion ?? 0) && !evidence.isOwn(stored);
  if (!isConflict) return { outcome: "applied", change };
  if (after.updatedAt < stored.payload.updatedAt) return { outcome: "lost", change, loser: after };
  return { outcome: "applied", change, loser: stored.payload };
}
