import {
  addDays,
  changeSchema,
  fieldOf,
  fieldsOf,
  parseOrRefuse,
  Refusal,
  SYNC_LIMITS,
  type PushAnswer,
  type WireChange,
} from "@daybook/core";
import type { Line } from "./batch";
import { judge, type Evidence, type StoredRecord } from "./judge";
import type { Changed } from "./parents";
import { isReadable, type Prepared } from "./prepare";

/** What came of one push's changes. */
export interface Taken extends Pick<PushAnswer, "accepted" | "rejected"> {
  evidence: Evidence;
  changed: Changed[];
  /** The records, and the lines, that are not as the device has them. */
  doubted: Map<string, Pick<WireChange, "entity">>;
  lines: Line[];
}

function rejectionOf(change: unknown, { code, values, field }: Refusal): PushAnswer["rejected"][number] {
  const { id, changeId } = (change ?? {}) as Record<string, unknown>;
  const named = (value: unknown): string | null => (typeof value === "string" ? value.slice(0, 100) : null);
  return { id: named(id), changeId: named(changeId), reason: code, values, field };
}

const isAsSent = ({ entity, payload }: StoredRecord, sent: WireChange): boolean =>
  entity === sent.entity &&
  fieldsOf(entity).every((field) => fieldOf(payload, field) === sent.payload?.[field]);

/** Takes a push's changes into its batch, in order. Each is accepted or rejected by itself, and the `faulty` are rejected unjudged. */
export function takeChanges(
  { user, request, since, books, standings, batch, lineIds, known }: Prepared,
  now: Date,
  faulty?: Set<unknown>,
): Taken {
  const writer = `${user.id} ${request.deviceId}`;
  /** By record, the last version that this push's changes have made, now or when they first arrived. */
  const made = new Map<string, number>();
  /** A request that was held up on its way can find what a later one from the same device wrote. */
  const isFromLaterPush = ({ id, version, payload }: StoredRecord): boolean =>
    version > (since.get(payload.bookId)?.seen ?? Infinity) && version !== made.get(id);
  const evidence: Evidence = {
    userId: user.id,
    arrivedAt: now.toISOString(),
    today: addDays(now.toISOString().slice(0, 10), 1),
    stored: (id) => batch.records.get(id),
    isOwn: (stored) => stored.writer === writer && !isFromLaterPush(stored),
    accessTo: (bookId) => books.get(bookId)?.access,
    holdsAmounts: (bookId) => batch.holdsAmounts(bookId),
  };

  const accepted: PushAnswer["accepted"] = [];
  const rejected: PushAnswer["rejected"] = [];
  const changed = new Map<string, Changed>();
  const doubted = new Map<string, Pick<WireChange, "entity">>();
  const lines: Line[] = [];
  /** By record, the changes so far that were refused. */
  const refused = new Map<string, { lineId: string; refusal: Refusal }[]>();

  /** Once a change has an answer that stands, so must the refused ones of its record that came before it. */
  function keepRefusals(id: string): void {
    for (const { lineId, refusal } of refused.get(id)?.splice(0) ?? [])
      if (!known.has(lineId)) known.set(lineId, batch.logIdle(lineId, id, refusal));
  }

  function take(sent: WireChange): void {
    const { id, changeId } = sent;
    const lineId = lineIds.get(sent)!;
    const earlier = known.get(lineId);
    if (earlier) {
      if (earlier.entityId !== id || earlier.userId !== user.id)
        throw new Refusal("invalidValue", {}, "changeId");
      const { refusal } = earlier.details;
      if (refusal) throw new Refusal(refusal.code, refusal.values, refusal.field);
      if (earlier.applied) made.set(id, earlier.version);
      accepted.push({
        changeId,
        version: earlier.applied ? earlier.version : batch.records.get(id)!.version,
        unchanged: earlier.action === "none" || undefined,
      });
      doubted.set(id, sent);
      return;
    }
    const isNewBook = sent.entity === "book" && !standings.has(id) && !batch.records.has(id);
    if (isNewBook && standings.size >= SYNC_LIMITS.books) {
      throw new Refusal("tooManyBooks", { limit: SYNC_LIMITS.books });
    }
    const verdict = judge(sent, evidence);
    if (verdict.outcome === "unchanged") {
      accepted.push({ changeId, version: batch.records.get(id)!.version, unchanged: true });
      known.set(lineId, batch.logIdle(lineId, id));
      keepRefusals(id);
      doubted.set(id, sent);
      return;
    }
    const line = batch.log(lineId, verdict.change, verdict.outcome === "applied", verdict.loser);
    known.set(lineId, { ...line, details: {} });

    if (line.applied) {
      batch.put(verdict.change, line.version, writer);
      made.set(id, line.version);
      changed.set(id, { id, knownUpTo: (sent.carried && sent.baseVersion) || 0 });
    }
    keepRefusals(id);
    const stored = batch.records.get(id)!;
    accepted.push({ changeId, version: stored.version });
    if (verdict.loser || !isAsSent(stored, sent)) {
      doubted.set(id, sent);
      lines.push(line);
    }
  }

  for (const change of request.changes) {
    try {
      if (faulty?.has(change)) throw new Refusal("unexpected");
      take(isReadable(change) ? change : parseOrRefuse(changeSchema, change.unreadable));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      rejected.push(rejectionOf(isReadable(change) ? change : change.unreadable, error));
      if (!isReadable(change)) continue;
      doubted.set(change.id, change);
      if (!refused.has(change.id)) refused.set(change.id, []);
      refused.get(change.id)!.push({ lineId: lineIds.get(change)!, refusal: error });
    }
  }

  return { evidence, accepted, rejected, changed: [...changed.values()], doubted, lines };
}
