import { Refusal } from "@daybook/core";
import type { ReactNode } from "react";
import { lastServer } from "../../api/account";
import { useIsSignedIn } from "../../api/client";
import { useSyncStatus } from "../../api/sync";
import { RowGroup } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/layout/Screen";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Row";
import { useTask } from "../../hooks/useTask";
import { useNavigator } from "../../navigation/useNavigator";
import { useSettings } from "../../state/settings";
import { useTranslator } from "../../state/translator";
import { SignInRow, SyncRow } from "./AccountRows";
import { removeCopy } from "./SignOutScreen";
import { SyncProgress } from "./SyncState";

/** In place of whatever needs an account. */
export function SignInFirst({ hint }: { hint: string }): ReactNode {
  const { t } = useTranslator();
  const { navigate } = useNavigator();
  const action = { label: t("account.signInWithEmail"), onPress: () => navigate("SignIn") };
  return <EmptyState icon="cloud" title={t("account.notSignedIn")} hint={hint} action={action} />;
}

function AccountDetails({ id, email }: { id: string; email: string }): ReactNode {
  const { t, explain, number } = useTranslator();
  const [isSignedIn, status, { navigate }] = [useIsSignedIn(), useSyncStatus(), useNavigator()];
  const remove = useTask(() => removeCopy(id, { alwaysAsk: true }));
  const failure = isSignedIn ? status?.failure : "signInAgain";
  return (
    <>
      <RowGroup>
        <Row icon="person" title={email} subtitle={lastServer()} />
        {isSignedIn ? <SyncRow /> : <SignInRow />}
        {status?.notSaved ? (
          <Row
            icon="warning"
            title={t("notSaved.title")}
            value={number(status.notSaved)}
            valueTone="negative"
            onPress={() => navigate("NotSaved")}
          />
        ) : null}
      </RowGroup>
      <SyncProgress />
      {failure && <Notice tone="accent" text={explain(new Refusal(failure))} />}
      {isSignedIn ? (
        <RowGroup>
          <Row icon="key" title={t("account.changePassword")} onPress={() => navigate("ChangePassword")} />
          <Row icon="signOut" title={t("account.signOut")} onPress={() => navigate("SignOut")} />
          <Row
            icon="delete"
            tone="negative"
            title={t("account.delete")}
            onPress={() => navigate("DeleteAccount")}
          />
        </RowGroup>
      ) : (
        <RowGroup>
          <Row icon="delete" tone="negative" title={t("account.removeCopy")} onPress={remove.onPress} />
        </RowGroup>
      )}
    </>
  );
}

export function AccountScreen(): ReactNode {
  const { t } = useTranslator();
  const account = useSettings((settings) => settings.account);
  return (
    <Screen title={t("account.title")} bookless>
      {account ? <AccountDetails {...account} /> : <SignInFirst hint={t("account.why")} />}
    </Screen>
  );
}
