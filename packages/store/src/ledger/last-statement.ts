import type { PartyNotice } from "@daybook/core";
import { sql } from "drizzle-orm";
import type { Db } from "../database/driver";
import { selectValue } from "../database/rows";
import { balanceOn } from "./owed";
import { lastNotice } from "./parties";

export interface LastStatement extends Pick<PartyNotice, "madeAt" | "date"> {
  closing: bigint;
  /** What a statement to the same day would close on now. */
  closingNow: bigint;
}

export async function lastStatement(db: Db, bookId: string, partyId: string): Promise<LastStatement | null> {
  const notice = await lastNotice(db, bookId, partyId, "statement");
  if (!notice) return null;
  const { madeAt, date, balance } = notice;
  const now = await selectValue<string>(
    db,
    sql`select cast(${await balanceOn(db, [bookId], date)} as text) from parties where id = ${partyId}`,
  );
  return { madeAt, date, closing: BigInt(balance), closingNow: BigInt(now ?? 0) };
}
