import type { ReactNode } from "react";
import { currencyChoices, LANGUAGE_CHOICES } from "../../components/form/locale-choices";
import { Select } from "../../components/form/Select";
import { useSettings } from "../../state/settings";
import { useTranslator } from "../../state/translator";

interface Props {
  currencyLabel: string;
  currencyHint?: string;
}

/** The app's language, and the currency that new books start with. */
export function LocaleSelects({ currencyLabel, currencyHint }: Props): ReactNode {
  const translator = useTranslator();
  const { language, currency } = useSettings();
  return (
    <>
      <Select
        label={translator.t("fields.language")}
        choices={LANGUAGE_CHOICES}
        value={language}
        onChange={(next) => useSettings.setState({ language: next })}
      />
      <Select
        label={currencyLabel}
        hint={currencyHint}
        choices={currencyChoices(translator, currency)}
        value={currency}
        onChange={(next) => useSettings.setState({ currency: next })}
      />
    </>
  );
}
