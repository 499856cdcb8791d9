import { useRef, type ReactNode } from "react";
import type { Query } from "../../hooks/useRead";
import { useTranslator } from "../../state/translator";
import { EmptyState } from "../EmptyState";
import { Loaded, Spinner } from "../Loaded";
import { Page, Screen } from "./Screen";

interface RecordScreenProps<T> {
  /** Null data means that the record is gone. */
  query: Query<T | null>;
  /** For a form: holds on to the record if it goes meanwhile, so that nothing typed is lost. */
  holds?: boolean;
  children: (record: T) => ReactNode;
}

/** The loading, error and missing states of a screen that is about one record. `children` draws the screen. */
export function RecordScreen<T>({ query, holds, children }: RecordScreenProps<T>): ReactNode {
  const { t } = useTranslator();
  const last = useRef<T | null>(null);
  last.current = query.data ?? (holds ? last.current : null);
  if (last.current !== null && (holds || !query.error)) return children(last.current);
  // A header that is about to be replaced would only flash.
  if (query.data === undefined && !query.error)
    return (
      <Page>
        <Spinner />
      </Page>
    );
  return (
    <Screen title="">
      <Loaded query={query}>{() => <EmptyState icon="search" title={t("errors.recordMissing")} />}</Loaded>
    </Screen>
  );
}
