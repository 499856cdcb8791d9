import { may, mayChange } from "../access/permissions";
import { groupBy } from "../collections";
import { newId } from "../ids";
import { counterpartRole, worthOf } from "../ledger/lines";
import type { LedgerEntry, Party, PartyRole, Transaction } from "../records/entities";
import { categoryKindOf, type CategoryPreset } from "../records/presets";
import { Refusal } from "../refusal";
import { Duplicates } from "./duplicates";
import type { HeldLine, Holdings } from "./holdings";
import { CategoryNames, PartyNames } from "./names";
import type { ImportRow, LedgerRow, PartyRow, TransactionRow } from "./rows";

export interface PlanOptions {
  /** The role of a new party that neither the file nor a transaction gives one. */
  newRole?: PartyRole;
  keepDuplicates?: boolean;
}

/** `updated` is a party that the book has, and that gains details or an opening balance. */
export type RowStatus = "new" | "updated" | "duplicate";

export interface PlannedRow {
  /** As it will be saved. */
  row: ImportRow;
  status: RowStatus;
  saved: boolean;
}

type Opening = NonNullable<PartyRow["opening"]>;

/** The writer sets these. */
const UNSTAMPED = { createdBy: null, updatedAt: new Date(0).toISOString(), deletedAt: null };

/** Turns rows into records one at a time. A row that it refuses leaves no trace. */
export class Planner {
  readonly parties: PartyNames;
  readonly categories: CategoryNames;
  readonly updated = new Map<string, Party>();
  readonly transactions: Transaction[] = [];
  readonly entries: LedgerEntry[] = [];
  readonly settling: [record: Transaction | LedgerEntry, named: string][] = [];
  private readonly duplicates: Duplicates;
  private readonly openings: Map<string | null, HeldLine[]>;
  private readonly listed = new Set<string>();
  private readonly rolesOpen = new Set<string>();

  constructor(
    private readonly held: Holdings,
    private readonly options: PlanOptions,
    presetName: (preset: CategoryPreset) => string,
  ) {
    this.parties = new PartyNames(held.book.id, held.parties);
    this.categories = new CategoryNames(held.book, held.categories, presetName);
    this.duplicates = new Duplicates(held);
    this.openings = groupBy(
      held.lines.filter(({ kind }) => kind === "opening"),
      ({ partyId }) => partyId,
    );
  }

  plan(row: ImportRow): PlannedRow {
    if (!may(this.held.access, "create", row.entity)) throw new Refusal("notAllowed");
    if (row.entity === "party") return this.planParty(row);
    return row.entity === "transaction" ? this.planTransaction(row) : this.planEntry(row);
  }

  private isClosed(date: string): boolean {
    return date <= (this.held.book.closedThrough ?? "");
  }

  private checkOpen(date: string): void {
    if (this.isClosed(date))
      throw new Refusal("periodClosed", { day: this.held.book.closedThrough! }, "date");
  }

  private planTransaction(given: TransactionRow): PlannedRow {
    const { book, access } = this.held;
    const row = book.kind === "personal" ? asPersonal(given) : given;
    let [party, category] = [row.party ? this.parties.find(row.party) : undefined, this.categories.find(row)];
    const isDuplicate = this.duplicates.takeTransaction(row, party?.id, category?.id);
    if (isDuplicate && (!this.options.keepDuplicates || this.isClosed(row.date)))
      return { row, status: "duplicate", saved: false };
    this.checkOpen(row.date);
    const { type, flag, amountMinor, paidMinor, date, dueDate, reference, note } = row;
    const after: Transaction = {
      id: newId(),
      bookId: book.id,
      type,
      flag,
      amountMinor,
      paidMinor,
      date,
      dueDate,
      reference,
      note,
      categoryId: null,
      partyId: null,
      settlesId: null,
      ...UNSTAMPED,
    };
    if (!mayChange(access, { entity: "transaction", before: null, after })) throw new Refusal("notAllowed");

    const role = counterpartRole(row);
    if (row.party && !party) this.rolesOpen.add((party = this.parties.add(row.party, role)).id);
    if (party && party.role !== role && this.rolesOpen.has(party.id)) party.role = "both";
    category ??= this.categories.add(row);
    this.transactions.push(
      Object.assign(after, { partyId: party?.id ?? null, categoryId: category?.id ?? null }),
    );
    if (row.settles) this.settling.push([after, row.settles]);
    return { row, status: isDuplicate ? "duplicate" : "new", saved: true };
  }

  /** Whether the book already accounts for an opening balance. One that would count twice is refused. */
  private holdsOpening(
    party: Party,
    { date, direction, amountMinor }: Opening,
    broughtForward: boolean,
  ): boolean {
    const worth = direction === "gave" ? amountMinor : -amountMinor;
    const openings = this.openings.get(party.id) ?? [];
    const balance = this.held.balanceThrough(party.id, date);
    if (balance === BigInt(worth) || (!broughtForward && openings.some((line) => worthOf(line) === worth)))
      return true;
    if (broughtForward ? balance !== 0n : openings.length > 0)
      throw new Refusal("openingDiffers", { value: party.name }, "amount");
    return false;
  }

  private addEntry(partyId: string, fields: Opening & Partial<LedgerRow>): void {
    const {
      date,
      direction,
      amountMinor,
      kind = "opening",
      dueDate = null,
      reference = "",
      note = "",
      method = null,
    } = fields;
    const entry: LedgerEntry = {
      id: newId(),
      bookId: this.held.book.id,
      partyId,
      direction,
      kind,
      amountMinor,
      date,
      dueDate,
      reference,
      note,
      method,
      settlesId: null,
      ...UNSTAMPED,
    };
    this.entries.push(entry);
    if (fields.settles) this.settling.push([entry, fields.settles]);
  }

  private planEntry(row: LedgerRow): PlannedRow {
    const party = this.parties.find(row.party);
    const isDuplicate =
      party &&
      (row.broughtForward ? this.holdsOpening(party, row, true) : this.duplicates.takeEntry(row, party.id));
    const isKept = this.options.keepDuplicates && !row.broughtForward && !this.isClosed(row.date);
    if (isDuplicate && !isKept) return { row, status: "duplicate", saved: false };
    this.checkOpen(row.date);
    this.addEntry((party ?? this.parties.add(row.party, this.options.newRole ?? "customer")).id, row);
    return { row, status: isDuplicate ? "duplicate" : "new", saved: true };
  }

  /** A party that the book has keeps what it has, and gains only what it lacks. */
  private planParty(row: PartyRow): PlannedRow {
    const found = this.parties.findByPhone(row);
    if (found && this.listed.has(found.id)) throw new Refusal("partyRepeated", { value: row.party }, "party");
    const opening = row.opening && found && this.holdsOpening(found, row.opening, false) ? null : row.opening;
    if (opening) this.checkOpen(opening.date);
    const party =
      found ?? this.parties.add(row.party, row.role ?? this.options.newRole ?? "customer", row.details);
    this.listed.add(party.id);
    if (opening) this.addEntry(party.id, opening);
    const isBlank = (value: unknown): boolean => value === null || value === "";
    const gained = Object.entries(row.details).filter(
      ([field, value]) => !isBlank(value) && isBlank(party[field as keyof Party]),
    );
    if (gained.length > 0) this.updated.set(party.id, { ...party, ...Object.fromEntries(gained) });
    const status = !found ? "new" : opening || gained.length > 0 ? "updated" : "duplicate";
    return {
      row: { ...row, role: party.role, opening: status === "duplicate" ? row.opening : opening },
      status,
      saved: status !== "duplicate",
    };
  }
}

/** A personal book has income and expenses only. */
function asPersonal(row: TransactionRow): TransactionRow {
  const flag = row.flag === "discount" ? "return" : row.flag === "dailyTotal" ? null : row.flag;
  return { ...row, type: categoryKindOf(row.type), flag };
}
