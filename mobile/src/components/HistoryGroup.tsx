import { useState, type ReactNode } from "react";
import { useTranslator } from "../state/translator";
import { RowGroup } from "./Card";

const LATEST = 12;

interface HistoryGroupProps<Item> {
  title: string;
  /** Newest first. */
  items: readonly Item[];
  renderRow: (item: Item) => ReactNode;
}

/** The latest rows of a history that may run for years, and the way to see them all. */
export function HistoryGroup<Item>({ title, items, renderRow }: HistoryGroupProps<Item>): ReactNode {
  const { t } = useTranslator();
  const [isWhole, setWhole] = useState(false);
  const shown = isWhole ? items : items.slice(0, LATEST);
  const seeAll = { label: t("common.seeAll"), onPress: () => setWhole(true) };
  return (
    <RowGroup title={title} action={shown.length < items.length ? seeAll : undefined}>
      {shown.map(renderRow)}
    </RowGroup>
  );
}
