import { changePasswordSchema, parseOrRefuse } from "@daybook/core";
import type { ReactNode } from "react";
import { getApi } from "../../api/client";
import { useFormOf } from "../../components/form/Form";
import { FormScreen } from "../../components/form/FormScreen";
import { Notice } from "../../components/Notice";
import { showToast } from "../../state/overlays";
import { useTranslator } from "../../state/translator";
import { PasswordField } from "./fields";

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslator();
  const form = useFormOf({ password: "", newPassword: "" });

  async function save(values: object): Promise<void> {
    const { password, newPassword } = parseOrRefuse(changePasswordSchema, values);
    await (await getApi()).changePassword(password, newPassword);
    showToast({ message: t("common.saved") });
  }

  return (
    <FormScreen title={t("account.changePassword")} bookless form={form} onSave={save}>
      <PasswordField label={t("account.currentPassword")} autoFocus />
      <PasswordField name="newPassword" label={t("account.newPassword")} isNew />
      <Notice text={t("account.othersSignOut")} />
    </FormScreen>
  );
}
