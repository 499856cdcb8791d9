import type { DueReminder } from "@daybook/core";
import type { ReactNode } from "react";
import { Button } from "../../components/Button";
import { RowGroup } from "../../components/Card";
import { DaysField } from "../../components/form/TextField";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Row";
import { reminderTitle } from "../../lib/reminders";
import { shareMessage } from "../../lib/sharing";
import { useNavigator } from "../../navigation/useNavigator";
import { askToNotify, usePushPermission } from "../../state/notifications";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";

// What bills and loans share.

export function RemindField(): ReactNode {
  const { t } = useTranslator();
  return (
    <DaysField name="remindDaysBefore" label={t("alerts.daysBefore")} hint={t("alerts.daysBeforeHint")} />
  );
}

export function ShareReminder({ message }: { message: string }): ReactNode {
  const { t } = useTranslator();
  return (
    <Button
      label={t("alerts.share")}
      icon="share"
      variant="secondary"
      onPress={() => shareMessage(message)}
    />
  );
}

export function PermissionNotice({ hasReminders }: { hasReminders: boolean }): ReactNode {
  const { t } = useTranslator();
  const permission = usePushPermission();
  if (permission === "denied") return <Notice tone="accent" icon="reminder" text={t("alerts.off")} />;
  if (permission !== "unasked" || !hasReminders) return null;
  const action = { label: t("alerts.allow"), onPress: askToNotify };
  return <Notice icon="reminder" text={t("alerts.unasked")} action={action} />;
}

/** The reminders whose day has come. */
export function CurrentReminders({ reminders }: { reminders: DueReminder[] }): ReactNode {
  const translator = useTranslator();
  const { t, day } = translator;
  const [today, { navigate }] = [useToday(), useNavigator()];
  return (
    <RowGroup title={t("alerts.title")}>
      {reminders
        .filter(({ remindOn }) => remindOn <= today)
        .map((reminder) => (
          <Row
            key={`${reminder.recordId} ${reminder.dueDate}`}
            icon="reminder"
            title={reminderTitle(translator, reminder)}
            subtitle={t("parties.dueOn", { day: day(reminder.dueDate) })}
            onPress={() => navigate(reminder.about === "bill" ? "Bill" : "Loan", { id: reminder.recordId })}
          />
        ))}
    </RowGroup>
  );
}
