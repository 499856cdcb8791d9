import { useState } from "react";

const FIRST_ROWS = 30;
const GROWTH = 10;

/** How many rows a preview reads, and the way to read more. It starts small again when `choices` change. */
export function usePreviewLimit(choices: unknown): [limit: number, raise: () => void] {
  const key = JSON.stringify(choices);
  const [raised, setRaised] = useState({ key, limit: FIRST_ROWS });
  const limit = raised.key === key ? raised.limit : FIRST_ROWS;
  return [limit, () => setRaised({ key, limit: limit * GROWTH })];
}
