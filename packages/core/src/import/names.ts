import { groupBy } from "../collections";
import { newId } from "../ids";
import type { Book, Category, Party, PartyRole } from "../records/entities";
import {
  categoryKindOf,
  fallbackPreset,
  PALETTE,
  presetCategory,
  type CategoryPreset,
} from "../records/presets";
import { parseRecord } from "../records/traits";
import { Refusal } from "../refusal";
import { isOwnersMoney } from "../reports/profit";
import { fold, phoneDigits } from "../text";
import type { PartyRow, TransactionRow } from "./rows";

/** Keeps the items that pass `test`, unless none does. */
function narrowed<T>(items: T[], test: (item: T) => boolean): T[] {
  return items.some(test) ? items.filter(test) : items;
}

/** A book's parties by name, with those that an import adds. */
export class PartyNames {
  readonly added: Party[] = [];
  private readonly byName: Map<string, Party[]>;

  constructor(
    private readonly bookId: string,
    parties: readonly Party[],
  ) {
    this.byName = groupBy(parties, ({ name }) => fold(name));
  }

  /** Refuses a name that two parties share, as a line on the wrong one would be a wrong balance. */
  find(name: string): Party | undefined {
    return this.one(name, this.byName.get(fold(name)) ?? []);
  }

  /** Two people of one name are told apart by their phone numbers. */
  findByPhone({ party, details }: PartyRow): Party | undefined {
    const phone = phoneDigits(details.contact ?? "").slice(-7);
    const phoneOf = ({ contact }: Party): string => phoneDigits(contact ?? "").slice(-7);
    const namesakes = (this.byName.get(fold(party)) ?? []).filter(
      (other) => !phone || [phone, ""].includes(phoneOf(other)),
    );
    return this.one(
      party,
      narrowed(namesakes, (other) => phoneOf(other) === phone),
    );
  }

  add(name: string, role: PartyRole, details?: PartyRow["details"]): Party {
    const party = parseRecord("party", { id: newId(), bookId: this.bookId, name, role, ...details });
    this.byName.set(fold(name), [...(this.byName.get(fold(name)) ?? []), party]);
    this.added.push(party);
    return party;
  }

  private one(name: string, namesakes: Party[]): Party | undefined {
    if (namesakes.length < 2) return namesakes[0];
    const found = narrowed(
      narrowed(namesakes, (party) => party.name === name),
      (party) => !party.archived,
    );
    if (found.length > 1) throw new Refusal("partyAmbiguous", { value: name }, "party");
    return found[0];
  }
}

/** A book's categories by name, with those that an import adds. */
export class CategoryNames {
  readonly added: Category[] = [];
  private readonly byName = new Map<string, Category>();
  private readonly byPreset = new Map<string | null, Category>();

  constructor(
    private readonly book: Book,
    categories: readonly Category[],
    private readonly presetName: (preset: CategoryPreset) => string,
  ) {
    for (const category of categories) this.index(category);
  }

  /** A row that names none goes to its type's default category, as on the form. */
  find(row: TransactionRow): Category | undefined {
    if (!row.category) return isOwnersMoney(row) ? undefined : this.byPreset.get(fallbackPreset(row));
    const kind = categoryKindOf(row.type);
    const preset = row.preset ? this.byPreset.get(row.preset) : undefined;
    return this.byName.get(`${kind} ${fold(row.category)}`) ?? (preset?.kind === kind ? preset : undefined);
  }

  /** Undefined for the owner's money, which needs no category. */
  add(row: TransactionRow): Category | undefined {
    if (!row.category && isOwnersMoney(row)) return undefined;
    const color = PALETTE[this.byName.size % PALETTE.length];
    const draft = row.category
      ? { id: newId(), bookId: this.book.id, name: row.category, kind: categoryKindOf(row.type), color }
      : presetCategory(this.book, fallbackPreset(row), this.presetName(fallbackPreset(row)));
    const category = parseRecord("category", draft);
    this.index(category);
    this.added.push(category);
    return category;
  }

  private index(category: Category): void {
    this.byName.set(`${category.kind} ${fold(category.name)}`, category);
    this.byPreset.set(category.preset, category);
  }
}
