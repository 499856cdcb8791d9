import { inviteSchema, parseOrRefuse, permsSchema, type Invitation } from "@daybook/core";
import { useState, type ReactNode } from "react";
import { lastServer } from "../../api/account";
import { getApi } from "../../api/client";
import { syncNow, syncSoon } from "../../api/sync";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { EmailField } from "../../components/form/ContactFields";
import { useFormOf } from "../../components/form/Form";
import { FormScreen } from "../../components/form/FormScreen";
import { Screen } from "../../components/layout/Screen";
import { Text } from "../../components/Text";
import { useBook } from "../../hooks/useBook";
import { shareMessage } from "../../lib/sharing";
import { useNavigator } from "../../navigation/useNavigator";
import { useTranslator } from "../../state/translator";
import { RightsFields } from "./RightsFields";

export async function invite(bookId: string, values: object): Promise<Invitation> {
  const { email, perms } = parseOrRefuse(inviteSchema, values);
  // The server must have the book first.
  await syncNow();
  const invitation = await (await getApi()).invite(bookId, email, perms);
  syncSoon();
  return invitation;
}

/** The one showing of an invite's code. */
export function InvitationScreen({
  invitation: { email, code, expiresAt },
}: {
  invitation: Invitation;
}): ReactNode {
  const { t, moment } = useTranslator();
  const [{ name }, { goBack }] = [useBook(), useNavigator()];
  const message = t("team.message", { name, email, code, server: lastServer() });
  return (
    <Screen title={t("team.invite")}>
      <Card title={t("account.code")}>
        <Text look="title" selectable tabular>
          {code}
        </Text>
        <Text tone="muted">{t("team.codeHint", { email, moment: moment(expiresAt) })}</Text>
      </Card>
      <Button label={t("common.share")} icon="share" onPress={() => shareMessage(message)} />
      <Button label={t("common.done")} variant="secondary" onPress={goBack} />
    </Screen>
  );
}

export function InviteScreen(): ReactNode {
  const { t } = useTranslator();
  const { id } = useBook();
  const [invitation, setInvitation] = useState<Invitation | null>(null);
  const form = useFormOf({ email: "", perms: permsSchema.parse({ addTx: true }) });
  if (invitation) return <InvitationScreen invitation={invitation} />;
  return (
    <FormScreen
      title={t("team.invite")}
      saveLabel={t("team.inviteAction")}
      form={form}
      onSave={async (values) => (setInvitation(await invite(id, values)), "stay")}
    >
      <EmailField autoComplete="off" autoFocus />
      <RightsFields />
    </FormScreen>
  );
}
