import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Screen } from "../../components/layout/Screen";
import { Notice } from "../../components/Notice";
import { Text } from "../../components/Text";
import { useTranslator } from "../../state/translator";
import { RestoreCard } from "./RestoreCard";
import { useBackUp, useLastBackup } from "./useBackup";

export function BackupScreen(): ReactNode {
  const { t, moment } = useTranslator();
  const [madeAt] = useLastBackup();
  const { job, backUp } = useBackUp();
  return (
    <Screen title={t("backup.title")} bookless>
      <Card>
        <View>
          <Text look="small" tone="muted">
            {t("backup.last")}
          </Text>
          <Text look="heading">{madeAt ? moment(madeAt) : t("backup.never")}</Text>
        </View>
        <Text tone="muted">{t("backup.explanation")}</Text>
        {job.failure && <Notice tone="negative" text={job.failure} />}
        <Button label={t("backup.make")} icon="export" busy={job.progress !== null} onPress={backUp} />
      </Card>
      <RestoreCard />
    </Screen>
  );
}
