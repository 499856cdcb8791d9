import type { ReactNode } from "react";
import { useTranslator } from "../../state/translator";
import { TextField } from "./TextField";

/** What a book and a party both print at the top of a statement. */
export function ContactFields(): ReactNode {
  const { t } = useTranslator();
  return (
    <>
      <TextField
        name="email"
        label={t("fields.email")}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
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
