import type { ReactNode } from "react";
import { billing, usePremium } from "../../api/billing";
import { Button } from "../../components/Button";
import { RowGroup } from "../../components/Card";
import { Screen } from "../../components/layout/Screen";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Row";
import { useTask } from "../../hooks/useTask";
import { confirm, showToast } from "../../state/overlays";
import { useTranslator } from "../../state/translator";

export function PremiumScreen(): ReactNode {
  const { t } = useTranslator();
  const isPremium = usePremium();
  const purchase = useTask(billing.purchasePremium);
  const restore = useTask(async () => {
    if (!(await billing.restore())) showToast({ message: t("premium.nothingToRestore") });
  });
  const end = useTask(async () => {
    const label = t("premium.end");
    const question = { title: label, message: t("premium.endHint"), confirmLabel: label, destructive: true };
    if (await confirm(question)) await billing.lapse();
  });

  return (
    <Screen title={t("premium.title")} bookless>
      {isPremium && <Notice tone="positive" icon="premium" text={t("premium.isOn")} />}
      <RowGroup>
        <Row icon="parties" title={t("premium.staff")} />
        <Row icon="check" title={t("premium.noAds")} />
      </RowGroup>
      <Notice text={t("premium.noPayment")} />
      {isPremium ? (
        <Button label={t("premium.end")} variant="secondary" {...end} />
      ) : (
        <>
          <Button label={t("premium.get")} icon="premium" {...purchase} />
          <Button label={t("premium.restore")} variant="link" {...restore} />
        </>
      )}
    </Screen>
  );
}
