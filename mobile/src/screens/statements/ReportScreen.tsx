import type { Refusal } from "@daybook/core";
import { useMemo, type ReactNode } from "react";
import { IconButton } from "../../components/Button";
import { Screen } from "../../components/layout/Screen";
import { Loaded } from "../../components/Loaded";
import { Notice } from "../../components/Notice";
import type { Query } from "../../hooks/useRead";
import { useTranslator } from "../../state/translator";
import type { Paperwork } from "./paperwork";
import { ReportPreview } from "./ReportPreview";
import { ShareButtons } from "./ShareButtons";
import { useJob } from "./useJob";

interface ReportScreenProps {
  title: string;
  query: Query<unknown>;
  paperwork: Paperwork | undefined;
  /** What is sent, since the preview may have only its first rows. */
  whole: () => Promise<Paperwork>;
  /** Given while the preview has only its first rows. */
  onMore: (() => void) | undefined;
  /** Why the present choices give no document. */
  refusal: Refusal | undefined;
  pdfLabel?: string;
  /** The controls. */
  children: ReactNode;
}

/** A document's choices over its live preview, with the ways to send it below. */
export function ReportScreen({
  title,
  query,
  paperwork,
  whole,
  onMore,
  refusal,
  pdfLabel,
  children,
}: ReportScreenProps): ReactNode {
  const { t, explain } = useTranslator();
  const job = useJob<"print">();
  const report = useMemo(() => paperwork?.report(), [paperwork]);
  const print = (): unknown =>
    job.run("print", async () =>
      (await import("./printing")).print((await whole()).report(), paperwork!.paper),
    );
  return (
    <Screen
      title={title}
      scrolls={false}
      actions={report && <IconButton label={t("statements.print")} icon="print" onPress={print} />}
      footer={<ShareButtons paperwork={paperwork && whole} pdfLabel={pdfLabel} />}
    >
      <ReportPreview
        report={report}
        onMore={onMore}
        controls={
          <>
            {children}
            {refusal ? (
              <Notice tone="negative" text={explain(refusal)} />
            ) : (
              <Loaded query={query}>{() => null}</Loaded>
            )}
          </>
        }
      />
    </Screen>
  );
}
