import type { ReactNode } from "react";
import { Button } from "../../components/Button";
import { Columns } from "../../components/Card";
import { useTranslator } from "../../state/translator";
import { sharePaperwork, type Format, type Paperwork } from "./paperwork";
import { useJob } from "./useJob";

interface ShareButtonsProps {
  /** Undefined while there is nothing to share. */
  paperwork: (() => Paperwork | Promise<Paperwork>) | undefined;
  pdfLabel?: string;
  /** For a screen whose main action is another. */
  quiet?: boolean;
}

/** A document's three files, a tap each. */
export function ShareButtons({ paperwork, pdfLabel, quiet }: ShareButtonsProps): ReactNode {
  const { t } = useTranslator();
  const job = useJob<Format>();
  const sharing = (format: Format): { busy: boolean; disabled: boolean; onPress: () => void } => ({
    busy: job.running === format,
    disabled: !paperwork || (job.running !== null && job.running !== format),
    onPress: () =>
      void job.run(format, async (progress) => {
        const made = await paperwork!();
        await sharePaperwork(made, format, progress);
        await made.onShared?.(format);
      }),
  });
  return (
    <>
      <Button
        label={pdfLabel ?? t("statements.sharePdf")}
        icon="share"
        variant={quiet ? "secondary" : "primary"}
        {...sharing("pdf")}
      />
      <Columns>
        <Button label={t("statements.exportCsv")} variant="secondary" {...sharing("csv")} />
        <Button label={t("statements.exportExcel")} variant="secondary" {...sharing("xlsx")} />
      </Columns>
    </>
  );
}
