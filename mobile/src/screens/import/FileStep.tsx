import { IMPORT_LIMITS, MEGABYTE, templateCsv } from "@daybook/documents/import";
import type { ReactNode } from "react";
import { Button } from "../../components/Button";
import { Card, RowGroup } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { Icon } from "../../components/Icon";
import { Screen } from "../../components/layout/Screen";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Row";
import { useBook } from "../../hooks/useBook";
import type { FileJob } from "../../hooks/useFileJob";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { KIND_NAMES, kindsAllowed } from "./kinds";
import { shareCsv } from "./shareCsv";
import { undoLastImport, useLastImport } from "./useLastImport";

export function FileStep({ job, onPick }: { job: FileJob; onPick: () => void }): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const book = useBook();
  const today = useToday();
  const last = useLastImport();
  const limits = { rows: IMPORT_LIMITS.rows, size: IMPORT_LIMITS.bytes / MEGABYTE };
  return (
    <Screen title={t("imports.title")}>
      <Card>
        <EmptyState icon="sheet" title={t("imports.invitation")} hint={t("imports.limits", limits)} />
        {job.failure && <Notice tone="negative" text={job.failure} />}
        <Button label={t("imports.chooseFile")} icon="import" busy={job.progress !== null} onPress={onPick} />
      </Card>
      <RowGroup title={t("imports.last")}>
        {last && (
          <Row
            title={last.fileName}
            subtitle={t("imports.done", { count: last.saved })}
            trailing={<Button label={t("common.undo")} variant="link" onPress={() => undoLastImport(last)} />}
          />
        )}
      </RowGroup>
      <RowGroup title={t("imports.templates")}>
        {kindsAllowed(book.access).map((kind) => (
          <Row
            key={kind}
            title={t(KIND_NAMES[kind])}
            subtitle={t(`imports.holds.${kind}`)}
            trailing={<Icon name="export" />}
            onPress={() =>
              shareCsv(["Daybook", t(KIND_NAMES[kind])], templateCsv(kind, book.currency, today, translator))
            }
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
