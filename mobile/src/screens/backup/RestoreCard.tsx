import type { BackupSummary } from "@daybook/store/backup";
import type { ReactNode } from "react";
import { View } from "react-native";
import { BookMark } from "../../components/BookMark";
import { Button } from "../../components/Button";
import { Card, Columns } from "../../components/Card";
import { Figure, ProgressBar } from "../../components/Figure";
import { Notice } from "../../components/Notice";
import { dotted } from "../../components/Row";
import { Text } from "../../components/Text";
import { useTranslator } from "../../state/translator";
import { useRestore } from "./useBackup";

const COUNTED = ["transaction", "party", "ledgerEntry", "loan", "bill", "budget", "goal"] as const;

function BookLine({ book, counts }: BackupSummary["books"][0]): ReactNode {
  const { t } = useTranslator();
  const held = COUNTED.map((entity) =>
    counts[entity] ? t(`backup.counts.${entity}`, { count: counts[entity] }) : null,
  );
  return (
    <View className="flex-row items-center gap-3">
      <BookMark book={book} />
      <View className="flex-1">
        <Text>{book.name}</Text>
        <Text look="small" tone="muted">
          {dotted(book.currency, ...held)}
        </Text>
      </View>
    </View>
  );
}

export function RestoreCard(): ReactNode {
  const { t, moment, number } = useTranslator();
  const { job, chosen, result, pick, restore, cancel } = useRestore();
  const busy = job.progress !== null;
  return (
    <Card title={t("backup.restoreTitle")}>
      {chosen && <Text look="strong">{t("backup.madeAt", { moment: moment(chosen.madeAt) })}</Text>}
      {chosen?.books.map((held) => (
        <BookLine key={held.book.id} {...held} />
      ))}
      {result ? (
        <>
          <Notice tone="positive" icon="check" text={t("backup.restored")} />
          <Columns>
            {(["added", "updated", "kept"] as const).map((outcome) => (
              <Figure key={outcome} label={t(`backup.${outcome}`)} value={number(result[outcome])} />
            ))}
          </Columns>
        </>
      ) : (
        <Text tone="muted">{t("backup.restoreExplanation")}</Text>
      )}
      {job.failure && <Notice tone="negative" text={job.failure} />}
      {busy && <ProgressBar label={t("backup.restoreTitle")} fraction={job.progress!} />}
      {chosen ? (
        <>
          <Button label={t("backup.restore")} busy={busy} onPress={restore} />
          <Button label={t("common.cancel")} variant="quiet" disabled={busy} onPress={cancel} />
        </>
      ) : (
        <Button label={t("backup.chooseFile")} icon="import" variant="secondary" busy={busy} onPress={pick} />
      )}
    </Card>
  );
}
