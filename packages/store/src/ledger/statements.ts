import {
  activityRows,
  ageingTotal,
  laterOf,
  Refusal,
  type Day,
  type PartyLedger,
  type PartyStatement,
  type Standing,
} from "@daybook/core";
import type { Db } from "../database/driver";
import { outlinesOf, withDays, withLinkedLines, withOpenLines } from "./outline";
import { netAgeing, owedNow } from "./owed";
import { findParty, type PartyAccount } from "./parties";

/**
 * The statement that `statementOf` makes of a party's ledger, reading only the days that it shows. An activity
 * statement of more than about `limit` lines is cut there.
 */
export async function partyStatement(
  db: Db,
  bookId: string,
  partyId: string,
  statementOf: (ledger: PartyLedger) => PartyStatement,
  limit = Infinity,
): Promise<PartyStatement> {
  const outlines = await outlinesOf(db, bookId, [partyId]);
  if (outlines.length === 0) throw new Refusal("recordMissing");
  const draft = statementOf(outlines[0]!);
  const listed = draft.kind === "activity" ? draft.rows.map(({ line }) => line) : [];
  const ledgers = await withDays(db, bookId, outlines, () => listed.slice(0, limit));
  const cutAt = listed[limit - 1]?.date;
  if (draft.kind === "activity" && cutAt && cutAt < listed.at(-1)!.date)
    return {
      ...draft,
      rows: activityRows(ledgers[0]!.lines, { from: draft.from, to: cutAt }, draft.opening),
      isCut: true,
    };
  const [ledger] = await withOpenLines(db, bookId, await withLinkedLines(db, bookId, ledgers), draft.to);
  return statementOf(ledger!);
}

/** What a statement of everything closes on, which is the balance on screen. Null if there is no such party. */
export async function standingOf(
  db: Db,
  bookId: string,
  partyId: string,
  today: Day,
): Promise<(Standing & { party: PartyAccount }) | null> {
  const party = await findParty(db, bookId, partyId);
  if (!party) return null;
  const ageing = netAgeing(await owedNow(db, bookId, today, partyId));
  const to = laterOf(today, party.lastDate ?? today);
  return { party, to, closing: ageingTotal(ageing), ageing, oldestDue: party.oldestDue };
}
