import { derivedId, presetCategoryId, presetsFor, Refusal, type Book } from "@daybook/core";
import { listBooks } from "../books/books";
import type { Db } from "../database/driver";
import { holdsAmounts } from "../writing/usage";

/** Where the books of another database go in this one. */
export interface Placing {
  /** The id that a record has here. */
  idOf: (id: string) => string;
  /** Books in which the user is staff, by their ids here. Nothing is written to them. */
  shared: Set<string>;
  /** Books that hold no amount yet. Their settings and default categories are newer only by accident, and give way. */
  blank: Set<string>;
  /** Personal books in use that another is merged into, and that keep their own settings. */
  merged: Set<string>;
}

/**
 * A server holds each id once, so another account's records need ids of their own. Only the random end of
 * an id changes, which keeps the order of entry, and it changes the same way each time.
 */
function rekeyed(id: string, salt: string): string {
  const end = (parseInt(id.slice(-8), 16) ^ parseInt(salt.slice(-8), 16)) >>> 0;
  return id.slice(0, -8) + end.toString(16).padStart(8, "0");
}

const PRESETS = [...presetsFor("personal"), ...presetsFor("business")];

/** A personal book joins the one that is here, unless that holds amounts in another currency. */
export async function placeBooks(
  db: Db,
  books: Book[],
  fromUser: string | null,
  toUser: string | null,
): Promise<Placing> {
  const salt = fromUser && toUser && fromUser !== toUser ? derivedId(toUser, "restore") : null;
  const own = (id: string): string => (salt ? rekeyed(id, salt) : id);
  const here = await listBooks(db);
  const moved = new Map<string, string>();
  const placing: Placing = {
    idOf: (id) => moved.get(id) ?? own(id),
    shared: new Set(here.flatMap(({ id, access }) => (access.role === "staff" ? id : []))),
    blank: new Set(),
    merged: new Set(),
  };
  const taken = new Set(books.map(({ id }) => own(id)));

  for (const book of books) {
    let target = here.find(({ id }) => id === own(book.id));
    if (!target && book.kind === "personal") {
      const personal = here.filter(
        ({ id, kind, sample }) => kind === "personal" && !sample && !taken.has(id),
      );
      target = personal.find(({ currency }) => currency === book.currency);
      if (!target && personal[0] && !(await holdsAmounts(db, personal[0].id))) target = personal[0];
      if (target) placing[(await holdsAmounts(db, target.id)) ? "merged" : "blank"].add(target.id);
    } else if (target && target.currency !== book.currency && !placing.shared.has(target.id)) {
      if (await holdsAmounts(db, target.id))
        throw new Refusal("backupCurrencyDiffers", { name: target.name });
      placing.blank.add(target.id);
    }
    const id = target?.id ?? own(book.id);
    taken.add(id);
    if (id === book.id) continue;
    moved.set(book.id, id);
    for (const preset of PRESETS) moved.set(presetCategoryId(book.id, preset), presetCategoryId(id, preset));
  }
  return placing;
}
