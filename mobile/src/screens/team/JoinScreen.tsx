import { acceptInviteSchema, parseOrRefuse } from "@daybook/core";
import type { ReactNode } from "react";
import { getApi, useIsSignedIn } from "../../api/client";
import { syncNow } from "../../api/sync";
import { useFormOf } from "../../components/form/Form";
import { FormScreen, type AfterSave } from "../../components/form/FormScreen";
import { Screen } from "../../components/layout/Screen";
import { useNavigator } from "../../navigation/useNavigator";
import { showError } from "../../state/overlays";
import { openBook, useSettings } from "../../state/settings";
import { useTranslator } from "../../state/translator";
import { SignInFirst } from "../account/AccountScreen";
import { CodeField } from "../account/fields";
import { SyncProgress } from "../account/SyncState";

export function JoinScreen(): ReactNode {
  const { t } = useTranslator();
  const [isSignedIn, { navigate }] = [useIsSignedIn(), useNavigator()];
  const email = useSettings(({ account }) => account?.email ?? "");
  const form = useFormOf({ code: "" });

  async function join(values: object): Promise<AfterSave> {
    const { bookId } = await (await getApi()).acceptInvite(parseOrRefuse(acceptInviteSchema, values).code);
    // The code is spent, so the form closes either way. The book opens with the sync that brings it.
    await syncNow().catch(showError);
    return () => {
      navigate("Tabs", { screen: "Home" }, { pop: true });
      openBook(bookId);
    };
  }

  if (!isSignedIn) {
    return (
      <Screen title={t("team.join")} bookless>
        <SignInFirst hint={t("team.joinNeedsAccount")} />
      </Screen>
    );
  }
  return (
    <FormScreen title={t("team.join")} saveLabel={t("team.joinAction")} bookless form={form} onSave={join}>
      <CodeField hint={t("team.joinHint", { email })} />
      <SyncProgress />
    </FormScreen>
  );
}
