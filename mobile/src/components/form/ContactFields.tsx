import type { ReactNode } from "react";
import { useTranslator } from "../../state/translator";
import { TextField, VERBATIM, type TextFieldProps } from "./TextField";

export function EmailField(props: Partial<TextFieldProps>): ReactNode {
  const { t } = useTranslator();
  return <TextField name="email" label={t("fields.email")} inputMode="email" {...VERBATIM} {...props} />;
}

/** What a book and a party both print at the top of a statement. */
export function ContactFields(): ReactNode {
  const { t } = useTranslator();
  return (
    <>
      <EmailField />
      <TextField name="address" label={t("fields.address")} multiline />
      <TextField
        name="taxNumber"
        label={t("fields.taxNumber")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
