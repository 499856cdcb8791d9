import { PASSWORD_MINIMUM } from "@daybook/core";
import type { ReactNode } from "react";
import { TextField, VERBATIM, type TextFieldProps } from "../../components/form/TextField";
import { useTranslator } from "../../state/translator";

type Props = Partial<TextFieldProps>;

export function PasswordField({ isNew, ...props }: Props & { isNew?: boolean }): ReactNode {
  const { t } = useTranslator();
  return (
    <TextField
      name="password"
      label={t("account.password")}
      hint={isNew ? t("account.passwordHint", { limit: PASSWORD_MINIMUM }) : undefined}
      secureTextEntry
      autoComplete={isNew ? "new-password" : "current-password"}
      {...VERBATIM}
      {...props}
    />
  );
}

export function CodeField(props: Props): ReactNode {
  const { t } = useTranslator();
  return (
    <TextField
      name="code"
      label={t("account.code")}
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      autoFocus
      {...props}
    />
  );
}
