import { deleteAccountSchema, parseOrRefuse } from "@daybook/core";
import { useEffect, type ReactNode } from "react";
import { countUnsent, leaveAccount, signOut } from "../../api/account";
import { getApi } from "../../api/client";
import { syncNow, syncSoon, useSyncStatus } from "../../api/sync";
import { ToggleField } from "../../components/form/ChoiceFields";
import { useFormOf } from "../../components/form/Form";
import { FormScreen, type AfterSave } from "../../components/form/FormScreen";
import { Notice } from "../../components/Notice";
import { useStore } from "../../hooks/useStore";
import { confirm, showError, showToast } from "../../state/overlays";
import { useTranslator } from "../../state/translator";
import { PasswordField } from "./fields";

/** Signs out and erases the account's books from this device. It asks first if that would lose a change. */
export async function removeCopy(userId: string, { alwaysAsk = false } = {}): Promise<void> {
  const { t } = useTranslator.getState();
  const count = await countUnsent(userId);
  const question = {
    title: t("account.removeCopy"),
    message: count > 0 ? t("account.unsent", { count }) : t("account.removeCopyHint"),
    confirmLabel: t("common.delete"),
    destructive: true,
  };
  if ((count > 0 || alwaysAsk) && !(await confirm(question))) return;
  // The form is gone by the time that erasing could fail.
  await leaveAccount({ erase: true }).catch(showError);
}

/** The choice of keeping a copy, with what would be lost without one. It tries to send that first. */
function KeepCopyField({ hint }: { hint?: string }): ReactNode {
  const { t } = useTranslator();
  const status = useSyncStatus();
  const count = status ? status.pending + status.notSaved : 0;
  useEffect(syncSoon, []);
  return (
    <>
      {count > 0 && <Notice tone="negative" text={t("account.unsent", { count })} />}
      <ToggleField name="keepsCopy" label={t("account.keepCopy")} hint={hint} />
    </>
  );
}

export function SignOutScreen(): ReactNode {
  const { t } = useTranslator();
  const { userId } = useStore();
  const form = useFormOf({ keepsCopy: false });

  async function save({ keepsCopy }: { keepsCopy: boolean }): Promise<AfterSave> {
    if (keepsCopy) return signOut();
    if (!userId) return "stay";
    // A change that is only on its way is no reason to warn. If the sync fails, the warning says what is left.
    if ((await countUnsent(userId)) > 0) await syncNow().catch(() => undefined);
    await removeCopy(userId);
    return "stay";
  }

  const title = t("account.signOut");
  return (
    <FormScreen title={title} saveLabel={title} bookless form={form} onSave={save}>
      <Notice text={t("account.signOutHint")} />
      <KeepCopyField hint={t("account.keepCopyHint")} />
    </FormScreen>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslator();
  const form = useFormOf({ password: "", keepsCopy: false });

  async function save(values: { password: string; keepsCopy: boolean }): Promise<AfterSave> {
    await (await getApi()).deleteAccount(parseOrRefuse(deleteAccountSchema, values).password);
    if (!values.keepsCopy) await leaveAccount({ erase: true });
    showToast({ message: t("account.deleted") });
    return values.keepsCopy ? undefined : "stay";
  }

  return (
    <FormScreen title={t("account.delete")} saveLabel={t("common.delete")} bookless form={form} onSave={save}>
      <Notice tone="accent" text={t("account.deleteHint")} />
      <PasswordField autoFocus />
      <KeepCopyField />
    </FormScreen>
  );
}
