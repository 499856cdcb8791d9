import {
  fold,
  newId,
  Refusal,
  type Day,
  type DraftOf,
  type LedgerEntry,
  type Party,
  type PartyNotice,
  type PartyRole,
} from "@daybook/core";
import { sql } from "drizzle-orm";
import type { Db } from "../database/driver";
import { getRecord, listRecords, selectRecords } from "../database/records";
import type { Writer } from "../writing/writer";

export type OpeningBalance = Pick<LedgerEntry, "direction" | "amountMinor" | "date">;

/** The party of this name, which is made if the book has none. */
export async function partyNamed(
  writer: Writer,
  bookId: string,
  name: string,
  role: PartyRole,
): Promise<Party> {
  const [found] = await listRecords(writer.db, "party", bookId, sql`foldedName = ${fold(name)}`);
  return found ?? writer.save("party", { id: newId(), bookId, name, role });
}

export async function findOpening(db: Db, bookId: string, partyId: string): Promise<LedgerEntry | null> {
  const openings = sql`select id from ledgerLines indexed by ledgerLines_opening
    where bookId = ${bookId} and partyId = ${partyId} and kind = 'opening'`;
  return (await selectRecords(db, "ledgerEntry", sql`where id in (${openings}) order by id`))[0] ?? null;
}

/** Saves a party with its opening balance, which is an ordinary ledger entry. Null means that it has none. */
export async function saveParty(
  writer: Writer,
  draft: DraftOf<"party">,
  opening: OpeningBalance | null,
): Promise<Party> {
  const party = await writer.save("party", draft);
  const { id: partyId, bookId } = party;
  const stored = await findOpening(writer.db, bookId, partyId);
  if (opening)
    await writer.save("ledgerEntry", {
      id: newId(),
      bookId,
      partyId,
      kind: "opening",
      ...stored,
      ...opening,
    });
  else if (stored) await writer.remove("ledgerEntry", bookId, [stored.id]);
  return party;
}

/** The party that a merge leaves: `kept`, with its blanks filled in from `merged`, and with both notes. */
export function mergedParty(kept: Party, merged: Party): Party {
  const blanks = Object.entries(merged).filter(([field]) =>
    [null, ""].includes(kept[field as keyof Party] as string),
  );
  return {
    ...kept,
    ...Object.fromEntries(blanks),
    role: kept.role === merged.role ? kept.role : "both",
    note: [...new Set([kept.note, merged.note])].join("\n").trim(),
    archived: kept.archived && merged.archived,
  };
}

/** Moves every line of one party to another, and deletes the first. */
export async function mergeParties(
  writer: Writer,
  bookId: string,
  keptId: string,
  mergedId: string,
): Promise<void> {
  if (keptId === mergedId) throw new Refusal("invalidValue");
  const { db } = writer;
  await writer.save(
    "party",
    mergedParty(await getRecord(db, "party", bookId, keptId), await getRecord(db, "party", bookId, mergedId)),
  );
  for (const entity of ["transaction", "ledgerEntry"] as const) {
    const records = await listRecords(db, entity, bookId, sql`partyId = ${mergedId}`);
    await writer.saveAll(
      entity,
      records.map((record) => ({ ...record, partyId: keptId })),
    );
  }
  await writer.remove("party", bookId, [mergedId]);
}

/** Remembers that reminders or statements were made, and the balance that each showed on its `date`. */
export async function noteNotices(
  writer: Writer,
  bookId: string,
  kind: PartyNotice["kind"],
  notices: readonly { partyId: string; date: Day; balance: bigint }[],
): Promise<void> {
  const drafts = notices.map((notice) => ({
    ...notice,
    id: newId(),
    bookId,
    kind,
    madeAt: writer.now,
    balance: String(notice.balance),
  }));
  await writer.saveAll("partyNotice", drafts);
}
