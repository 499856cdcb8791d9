import { v5, v7 } from "uuid";

const NAMESPACE = "6f1c1f0e-5b7a-4d0c-9a53-0d4e8b7c2a11";

/** Ids rise with time, so `(date, id)` is the order of entry on every device. */
export const newId = (): string => v7();

/** The id of a record that two devices may both create, so that the two become one. */
export const derivedId = (...parts: string[]): string => v5(parts.join("/"), NAMESPACE);

export const personalBookId = (userId: string): string => derivedId(userId, "personal");

export interface Dated {
  date: string;
  id: string;
}

export function inEntryOrder(a: Dated, b: Dated): number {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  return a.id < b.id ? -1 : a.id > b.id ? 1 : 0;
}
