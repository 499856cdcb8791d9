import { Refusal, RIGHTS, type Access } from "@daybook/core";

/** How far one device has come in one book. */
export interface Place {
  /** The device holds all that it may see up to this version. */
  pulled: number;
  /** The latest version that it has heard of, through a pull or a push. A server without it is behind. */
  seen: number;
  /** The rights under which it was pulled. When they change, the book is sent again. */
  view: number;
  /** Whether the book is still being sent from its start. */
  isFetching: boolean;
}

export type Cursor = Map<string, Place>;

/** The place of a device that must fetch the book, since no rights give this view. */
export const unfetched = (seen: number): Place => ({ pulled: 0, seen, view: 0, isFetching: false });

export const viewNumber = ({ role, perms }: Access): number =>
  role === "owner" ? 1 : RIGHTS.reduce((bits, right) => bits * 2 + Number(perms[right]), 1);

export const writeCursor = (cursor: Cursor): string =>
  [...cursor]
    .map(([bookId, { pulled, seen, view, isFetching }]) => {
      const numbers = [pulled, seen - pulled, view, Number(isFetching)];
      return [bookId, ...numbers.map((number) => number.toString(36))].join("_");
    })
    .join(".") || "0";

const PLACE = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}(_[0-9a-z]{1,11}){4}$/;

export function readCursor(text: string | null | undefined): Cursor {
  const parts = !text || text === "0" ? [] : text.split(".");
  return new Map(
    parts.map((part) => {
      if (!PLACE.test(part)) throw new Refusal("invalidValue", {}, "since");
      const [bookId, ...numbers] = part.split("_");
      const [pulled = 0, ahead = 0, view = 0, isFetching] = numbers.map((number) => parseInt(number, 36));
      return [bookId!, { pulled, seen: pulled + ahead, view, isFetching: isFetching === 1 }];
    }),
  );
}
