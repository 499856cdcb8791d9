import type { ReactNode } from "react";
import { Row } from "../../components/Row";
import { useNavigator } from "../../navigation/useNavigator";
import { useTranslator } from "../../state/translator";
import { useLastBackup } from "./useBackup";

/** For Settings: when the last backup was made, and the way to make one. */
export function LastBackupRow(): ReactNode {
  const { t, moment } = useTranslator();
  const navigator = useNavigator();
  const [madeAt] = useLastBackup();
  return (
    <Row
      icon="backup"
      title={t("backup.last")}
      value={madeAt ? moment(madeAt) : t("backup.never")}
      valueTone="muted"
      onPress={() => navigator.navigate("Backup")}
    />
  );
}
