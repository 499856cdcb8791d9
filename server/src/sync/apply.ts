import {
  addDays,
  changeSchema,
  fieldOf,
  fieldsOf,
  parseOrRefuse,
  Refusal,
  SYNC_LIMITS,
  viewOf,
  type News,
  type Push,
  type PushAnswer,
  type User,
  type WireChange,
} from "@daybook/core";
import { sql } from "drizzle-orm";
import { uuids, type Db } from "../db/database";
import type { Batch, Line } from "./batch";
import { readCursor, unfetched, viewNumber, writeCursor, type Cursor } from "./cursor";
import { checkNotBehind } from "./history";
import { judge, type Evidence, type StoredRecord } from "./judge";
import { bringBackParents, type Changed } from "./parents";
import { prepare } from "./prepare";
import type { Standing } from "./standings";

const isReadable = (change: Push["changes"][number]): change is WireChange => !("unreadable" in change);

function rejectionOf(change: unknown, { code, values, field }: Refusal): PushAnswer["rejected"][number] {
  const { id, changeId } = (change ?? {}) as Record<string, unknown>;
  const named = (value: unknown): string | null => (typeof value === "string" ? value.slice(0, 100) : null);
  return { id: named(id), changeId: named(changeId), reason: code, values, field };
}

const isAsSent = ({ entity, payload }: StoredRecord, sent: WireChange): boolean =>
  entity === sent.entity &&
  fieldsOf(entity).every((field) => fieldOf(payload, field) === sent.payload?.[field]);

/** The stored state of each record that the device would otherwise have wrong. */
function correctionsFor(
  doubted: Map<string, { entity: WireChange["entity"] }>,
  { stored, accessTo, userId }: Evidence,
): Pick<News, "records" | "removed"> {
  const news: Pick<News, "records" | "removed"> = { records: [], removed: [] };
  for (const [id, { entity }] of doubted) {
    const record = stored(id);
    const access = record?.entity === entity && accessTo(record.payload.bookId);
    const payload = access && viewOf(access, userId, entity, record.payload);
    if (payload) news.records.push({ entity, id, version: record.version, payload });
    else news.removed.push({ entity, id });
  }
  return news;
}

/** A device that had everything before its push still has, and need not pull its own changes back. */
function cursorAfter(since: Cursor, books: Standing[], batch: Batch): Cursor {
  const cursor = new Map(since);
  for (const { id, version, access } of books) {
    const seen = batch.counters.get(id)?.version ?? version;
    const isNew = version === 0;
    const place = since.get(id) ?? { ...unfetched(seen), ...(isNew && { view: viewNumber(access) }) };
    if (seen > 0) cursor.set(id, { ...place, seen, pulled: place.pulled === version ? seen : place.pulled });
  }
  return cursor;
}

/** Applies changes in order, in the transaction `tx`. Each is accepted or rejected by itself, and the `faulty` are rejected unjudged. */
export async function applyChanges(
  tx: Db,
  user: User,
  request: Push,
  now: Date,
  faulty: Set<unknown>,
): Promise<PushAnswer> {
  const since = readCursor(request.since);
  const changes = request.changes.filter(isReadable);
  const { reserved, locked, standings, batch, lineIds, known } = await prepare(tx, user, changes, now);
  await checkNotBehind(tx, since, standings);

  const evidence: Evidence = {
    userId: user.id,
    writer: `${user.id} ${request.deviceId}`,
    arrivedAt: now.toISOString(),
    today: addDays(now.toISOString().slice(0, 10), 1),
    stored: (id) => batch.records.get(id),
    accessTo: (bookId) => (locked.has(bookId) ? standings.get(bookId)?.access : undefined),
    holdsAmounts: (bookId) => batch.holdsAmounts(bookId),
  };

  const accepted: PushAnswer["accepted"] = [];
  const rejected: PushAnswer["rejected"] = [];
  const changed = new Map<string, Changed>();
  /** Records, and lines, that are not as the device has them. */
  const doubted = new Map<string, Pick<WireChange, "entity">>();
  const lines: Line[] = [];
  /** By record, the changes so far that were refused or changed nothing. */
  const idle = new Map<string, { lineId: string; refusal?: Refusal }[]>();

  function passOver(sent: WireChange, refusal?: Refusal): void {
    doubted.set(sent.id, sent);
    if (!idle.has(sent.id)) idle.set(sent.id, []);
    idle.get(sent.id)!.push({ lineId: lineIds.get(sent)!, refusal });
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
      return passOver(sent);
    }
    const line = batch.log(lineId, verdict.change, verdict.outcome === "applied", verdict.loser);
    known.set(lineId, { ...line, details: {} });
    for (const { lineId: keptId, refusal } of idle.get(id)?.splice(0) ?? [])
      if (!known.has(keptId)) known.set(keptId, batch.logOvertaken(keptId, line, refusal));
    if (line.applied) {
      batch.put(verdict.change, line.version, evidence.writer);
      changed.set(id, { id, knownUpTo: (sent.carried && sent.baseVersion) || 0 });
    }
    const stored = batch.records.get(id)!;
    accepted.push({ changeId, version: stored.version });
    if (verdict.loser || !isAsSent(stored, sent)) {
      doubted.set(id, sent);
      lines.push(line);
    }
  }

  for (const change of request.changes) {
    try {
      if (faulty.has(change)) throw new Refusal("unexpected");
      take(isReadable(change) ? change : parseOrRefuse(changeSchema, change.unreadable));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      rejected.push(rejectionOf(isReadable(change) ? change : change.unreadable, error));
      if (isReadable(change)) passOver(change, error);
    }
  }

  const unused = reserved.filter((id) => !batch.counters.has(id));
  if (unused.length > 0) await tx.execute(sql`delete from books where id = any(${uuids(unused)})`);
  await batch.write("user");
  for (const line of await bringBackParents(tx, batch, [...changed.values()], evidence.arrivedAt)) {
    doubted.set(line.entityId, line);
    lines.push(line);
  }

  const books = [...locked].flatMap((id) => standings.get(id) ?? []);
  return {
    accepted,
    rejected,
    ...correctionsFor(doubted, evidence),
    activity: lines.map(({ version, position, byStaff, applied, ...line }) => line),
    cursor: writeCursor(cursorAfter(since, books, batch)),
  };
}
