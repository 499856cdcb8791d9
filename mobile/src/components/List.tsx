import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useState, type ReactNode, type Ref } from "react";

// FlashList measures its first rows two at a time unless told otherwise, with a layout for each pair.
const FIRST_ROWS = { initialDrawBatchSize: 12 };

const PAINT_MS = 50;

/** A list of any length, which draws only the rows in sight. */
export function List<Row>(props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }): ReactNode {
  // The rows just out of sight wait until those in sight have been painted.
  const [isPainted, setPainted] = useState(false);
  const hasRows = Boolean(props.data?.length);
  useEffect(() => {
    const timer = setTimeout(() => setPainted(hasRows), hasRows ? PAINT_MS : 0);
    return () => clearTimeout(timer);
  }, [hasRows]);
  return (
    <FlashList
      tabIndex={0}
      drawDistance={isPainted ? 150 : 0}
      overrideProps={FIRST_ROWS}
      // Holding the reader's place would hide a new first row.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
