import type { Invitation, Member } from "@daybook/core";
import { useState, type ReactNode } from "react";
import { getApi } from "../../api/client";
import { syncSoon } from "../../api/sync";
import { Button } from "../../components/Button";
import { FormScreen, type AfterSave } from "../../components/form/FormScreen";
import { useFormOf } from "../../components/form/Form";
import { RecordScreen } from "../../components/layout/RecordScreen";
import { Text } from "../../components/Text";
import { confirm } from "../../state/overlays";
import { useTranslator } from "../../state/translator";
import { InvitationScreen, invite } from "./InviteScreen";
import { RightsFields } from "./RightsFields";
import { useStaff } from "./TeamScreen";

type Values = Pick<Member, "perms">;

function MemberForm({ member }: { member: Member }): ReactNode {
  const { t } = useTranslator();
  const { email, bookId, status } = member;
  const [invitation, setInvitation] = useState<Invitation | null>(null);
  const form = useFormOf<Values>({ perms: member.perms }, true);

  async function save({ perms }: Values): Promise<void> {
    await (await getApi()).setRights(member, perms);
    syncSoon();
  }

  async function renew({ perms }: Values): Promise<AfterSave> {
    setInvitation(await invite(bookId, { email, perms }));
    return "stay";
  }

  async function remove(): Promise<AfterSave> {
    const question = { title: t("team.remove"), message: t("team.removeHint", { email }), destructive: true };
    if (!(await confirm({ ...question, confirmLabel: t("team.removeAction") }))) return "stay";
    await (await getApi()).removeMember(member);
    syncSoon();
  }

  if (invitation) return <InvitationScreen invitation={invitation} />;
  return (
    <FormScreen
      title={t("books.staff")}
      form={form}
      onSave={save}
      more={({ submit }) => (
        <>
          {status === "invited" && (
            <Button label={t("team.newCode")} variant="secondary" onPress={() => submit(renew)} />
          )}
          <Button label={t("team.remove")} variant="negative" onPress={() => submit(remove)} />
        </>
      )}
    >
      <Text look="heading">{email}</Text>
      <RightsFields />
    </FormScreen>
  );
}

export function MemberScreen({ id }: { id: string }): ReactNode {
  const staff = useStaff();
  const query = { ...staff, data: staff.data && (staff.data.find((member) => member.id === id) ?? null) };
  return (
    <RecordScreen query={query} holds>
      {(member) => <MemberForm member={member} />}
    </RecordScreen>
  );
}
