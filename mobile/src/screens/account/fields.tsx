import { PASSWORD_MINIMUM } from "@daybook/core";
import type { ComponentProps, ReactNode } from "react";
import { TextField } from "../../components/form/TextField";
import { useTranslator } from "../../state/translator";

type Props = Partial<ComponentProps<typeof TextField>>;

export const VERBATIM = { autoCapitalize: "none", autoCorrect: false } as const;

export function EmailField(props: Props): ReactNode {
  const { t } = useTranslator();
  return <TextField name="email" label={t("fields.email")} inputMode="email" {...VERBATIM} {...props} />;
}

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
