import { localDay, type Party, type PartyNotice } from "@daybook/core";
import type { Translator } from "@daybook/i18n";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Button } from "../../components/Button";
import { Columns } from "../../components/Card";
import { TextField } from "../../components/form/TextField";
import { Form, useFormOf } from "../../components/form/Form";
import { Loaded } from "../../components/Loaded";
import { useBook } from "../../hooks/useBook";
import { emailLink, internationalNumber, smsLink, whatsAppLink } from "../../lib/contact-links";
import { openLink, shareMessage } from "../../lib/sharing";
import { deviceRegion } from "../../state/settings";
import { translatorFor, useTranslator } from "../../state/translator";

export const remindedWords = ({ t, day }: Translator, reminder: PartyNotice | null): string =>
  reminder ? t("reminders.last", { day: day(localDay(new Date(reminder.madeAt))) }) : t("reminders.never");

interface ComposerProps {
  party: Party;
  /** The message, in the party's language. */
  write: (translator: Translator) => string;
  onSent?: () => void;
}

function Draft({
  party,
  text,
  number,
  onSent,
}: Omit<ComposerProps, "write"> & { text: string; number: string }): ReactNode {
  const { t } = useTranslator();
  const book = useBook();
  const form = useFormOf({ text }, true);
  const sendBy = (send: (message: string) => Promise<boolean>) => async () =>
    (await send(form.getValues("text"))) && onSent?.();
  return (
    <Form form={form}>
      <TextField name="text" label={t("reminders.text")} multiline style={{ minHeight: 280 }} />
      <Columns>
        <Button
          label={t("reminders.whatsApp")}
          icon="message"
          onPress={sendBy((message) => openLink(whatsAppLink(number, message)))}
        />
        <Button
          label={t("reminders.sms")}
          icon="sms"
          variant="secondary"
          onPress={sendBy((message) => openLink(smsLink(party.contact, message)))}
        />
        <Button
          label={t("fields.email")}
          icon="email"
          variant="secondary"
          onPress={sendBy((message) => openLink(emailLink(party.email, book.name, message)))}
        />
        <Button label={t("common.share")} icon="share" variant="secondary" onPress={sendBy(shareMessage)} />
      </Columns>
    </Form>
  );
}

/** A message to a party, to edit and then send by WhatsApp, SMS, email or the share sheet. */
export function Composer({ party, write, onSent }: ComposerProps): ReactNode {
  const appLanguage = useTranslator(({ language }) => language);
  const language = party.language ?? appLanguage;
  const ready = useQuery({
    queryKey: ["composer", language, party.contact],
    queryFn: async () => ({
      translator: await translatorFor(language),
      number: await internationalNumber(party.contact, deviceRegion()),
    }),
    structuralSharing: false,
  });
  return (
    <Loaded query={ready}>
      {({ translator, number }) => (
        <Draft party={party} text={write(translator)} number={number} onSent={onSent} />
      )}
    </Loaded>
  );
}
