import {
  faceValueOf,
  magnitude,
  overdueOf,
  type Book,
  type LedgerLine,
  type Minor,
  type Standing,
} from "@daybook/core";
import type { TextKey, Translator } from "@daybook/i18n";
import { labelled } from "./content/letterhead";
import { paymentLinkFor } from "./content/paymentLink";
import { isolated } from "./direction";

function phrasing({ party, to, closing }: Standing, book: Book, translator: Translator) {
  const { t, direction } = translator;
  const say = (key: TextKey, amount: Minor, day = to): string =>
    t(key, {
      business: isolated(book.name, direction),
      amount: isolated(translator.money(magnitude(BigInt(amount)), book.currency), direction),
      day: translator.day(day),
    });
  return {
    say,
    balance: (whenDue: TextKey): string =>
      say(closing > 0n ? whenDue : closing < 0n ? "messages.inYourFavour" : "messages.settled", closing),
    letter: (...paragraphs: string[][]): string =>
      [
        [t("messages.greeting", { party: isolated(party.name, direction) })],
        ...paragraphs,
        [t("messages.thanks")],
      ]
        .map((lines) => lines.filter(Boolean).join("\n"))
        .filter(Boolean)
        .join("\n\n"),
  };
}

/** A message that tells a party the statement's closing balance and, if they owe it, how to pay. */
export function reminderText(statement: Standing, book: Book, translator: Translator): string {
  const { say, balance, letter } = phrasing(statement, book, translator);
  const { closing, oldestDue } = statement;
  if (closing <= 0n) return letter([balance("messages.reminder")]);
  const overdue = overdueOf(statement.ageing);
  const late = overdue === closing ? "messages.allOverdue" : "messages.overdue";
  return letter(
    [
      balance("messages.reminder"),
      overdue > 0n ? say(late, overdue) : "",
      oldestDue ? say("messages.oldestDue", 0, oldestDue) : "",
    ],
    [book.paymentInstructions, paymentLinkFor(book, closing)],
  );
}

/** A message that confirms a payment, either way, with the statement's closing balance. */
export function receiptText(
  statement: Standing,
  payment: LedgerLine,
  book: Book,
  translator: Translator,
): string {
  const { t } = translator;
  const { say, balance, letter } = phrasing(statement, book, translator);
  return letter(
    [
      say(
        payment.got > payment.gave ? "messages.received" : "messages.paid",
        faceValueOf(payment),
        payment.date,
      ),
      labelled(translator, t("fields.method"), payment.method ? t(`methods.${payment.method}`) : ""),
      labelled(translator, t("fields.reference"), payment.reference),
    ],
    [balance("messages.stillDue")],
  );
}
