import type { Day } from "@daybook/core";
import type { ReactNode } from "react";
import { Notice } from "../../components/Notice";
import { useBook } from "../../hooks/useBook";
import { useTranslator } from "../../state/translator";

/** Says, before any typing, that a record of this date lies in the closed period. */
export function ClosedNotice({ date }: { date: Day }): ReactNode {
  const { t, day } = useTranslator();
  const { closedThrough } = useBook();
  return (
    closedThrough &&
    date <= closedThrough && (
      <Notice icon="lock" text={t("errors.periodClosed", { day: day(closedThrough) })} />
    )
  );
}
