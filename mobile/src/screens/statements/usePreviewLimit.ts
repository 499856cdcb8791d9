import { useState } from "react";

const FIRST_ROWS = 30;
const GROWTH = 10;

/** How many rows a preview reads, and the way to read more. Each `key` starts small. */
export function usePreviewLimit(key: string | null): [limit: number, raise: () => void] {
  const [raised, setRaised] = useState({ key, limit: FIRST_ROWS });
  const limit = raised.key === key ? raised.limit : FIRST_ROWS;
  return [limit, () => setRaised({ key, limit: limit * GROWTH })];
}
