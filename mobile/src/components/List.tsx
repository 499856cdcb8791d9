import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";

// FlashList measures its first rows two at a time unless told otherwise, with a layout for each pair.
const FIRST_ROWS = { initialDrawBatchSize: 12 };

/** A list of any length, which draws only the rows in sight. */
export function List<Row>(props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }): ReactNode {
  return (
    <FlashList
      tabIndex={0}
      drawDistance={150}
      overrideProps={FIRST_ROWS}
      // Holding the reader's place would hide a new first row.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
