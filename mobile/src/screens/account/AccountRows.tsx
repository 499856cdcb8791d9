import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { usePremium } from "../../api/billing";
import { useIsSignedIn } from "../../api/client";
import { syncNow, useSyncStatus } from "../../api/sync";
import { RowGroup } from "../../components/Card";
import { Row } from "../../components/Row";
import { useTask } from "../../hooks/useTask";
import { useNavigator } from "../../navigation/useNavigator";
import { useSettings } from "../../state/settings";
import { useTranslator } from "../../state/translator";
import { useColors } from "../../theme";
import { useSyncWord } from "./SyncState";

export function SyncRow(): ReactNode {
  const { t, moment } = useTranslator();
  const [word, lastSyncAt, colors] = [useSyncWord(), useSyncStatus()?.lastSyncAt, useColors()];
  const { busy, onPress } = useTask(syncNow);
  return (
    <Row
      icon="sync"
      tone="plain"
      title={t("sync.now")}
      subtitle={lastSyncAt ? t("sync.last", { moment: moment(lastSyncAt) }) : undefined}
      value={word?.label}
      valueTone={word?.tone}
      trailing={busy && <ActivityIndicator aria-label={t("sync.syncing")} color={colors.muted} />}
      onPress={onPress}
    />
  );
}

export function SignInRow(): ReactNode {
  const { t } = useTranslator();
  const { navigate } = useNavigator();
  return (
    <Row
      icon="signIn"
      title={t("account.signInWithEmail")}
      subtitle={t("account.why")}
      onPress={() => navigate("SignIn")}
    />
  );
}

/** The account, Premium and manual sync, for Settings. */
export function AccountRows(): ReactNode {
  const { t } = useTranslator();
  const [account, isSignedIn] = [useSettings((settings) => settings.account), useIsSignedIn()];
  const [isPremium, { navigate }] = [usePremium(), useNavigator()];
  return (
    <RowGroup title={t("account.title")}>
      {account && <Row icon="person" title={account.email} onPress={() => navigate("Account")} />}
      {isSignedIn ? <SyncRow /> : <SignInRow />}
      <Row
        icon="premium"
        title={t("premium.title")}
        value={isPremium ? t("premium.active") : undefined}
        valueTone="muted"
        onPress={() => navigate("Premium")}
      />
    </RowGroup>
  );
}
