import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { checkAccountPassword } from "../../api/account";
import { Button } from "../../components/Button";
import { ToggleField } from "../../components/form/ChoiceFields";
import { Form, useFormOf } from "../../components/form/Form";
import { TextField } from "../../components/form/TextField";
import { FormFrameContext, useSubmit } from "../../components/form/useSubmit";
import { Notice } from "../../components/Notice";
import { Text } from "../../components/Text";
import { removePin } from "../../state/lock";
import { useSettings } from "../../state/settings";
import { useTranslator } from "../../state/translator";

/** The two ways past a forgotten PIN: the open account's password, or losing all that is on the device. */
export function ForgottenPin({ erase }: { erase: () => Promise<void> }): ReactNode {
  const { t } = useTranslator();
  const account = useSettings((settings) => settings.account);
  const [choseErasing, setChoseErasing] = useState(false);
  const isErasing = choseErasing || !account;
  const form = useFormOf({ password: "", agrees: false });
  const agrees = useWatch({ control: form.control, name: "agrees" });
  const { run, isBusy, failure, shown } = useSubmit(form);
  const submit = (): void =>
    run(async ({ password }) => {
      await (isErasing ? erase() : checkAccountPassword(password));
      removePin();
    });

  return (
    <Form form={form}>
      <FormFrameContext value={{ submit, shown }}>
        <Text role="heading" aria-level={1} look="figure" align="center">
          {t("lock.forgot")}
        </Text>
        <Text tone="muted" align="center">
          {isErasing ? t("lock.resetHint") : t("lock.passwordHint", { email: account.email })}
        </Text>
        {isErasing ? (
          <ToggleField name="agrees" label={t("lock.resetAgree")} />
        ) : (
          <TextField
            name="password"
            label={t("account.password")}
            secureTextEntry
            autoCapitalize="none"
            autoComplete="off"
            autoFocus
          />
        )}
        {failure && <Notice tone="negative" text={failure} />}
        <Button
          label={t(isErasing ? "lock.reset" : "lock.remove")}
          variant={isErasing ? "negative" : "primary"}
          disabled={isErasing && !agrees}
          busy={isBusy}
          onPress={submit}
        />
        {!isErasing && (
          <Button label={t("lock.noPassword")} variant="quiet" onPress={() => setChoseErasing(true)} />
        )}
      </FormFrameContext>
    </Form>
  );
}
