import { RIGHTS } from "@daybook/core";
import type { ReactNode } from "react";
import { Card } from "../../components/Card";
import { ToggleField } from "../../components/form/ChoiceFields";
import { useTranslator } from "../../state/translator";

/** The seven rights, under `perms` in the surrounding form. */
export function RightsFields(): ReactNode {
  const { t } = useTranslator();
  return (
    <Card title={t("team.rightsTitle")}>
      {RIGHTS.map((right) => (
        <ToggleField
          key={right}
          name={`perms.${right}`}
          label={t(`team.rights.${right}`)}
          hint={t(`team.rightHints.${right}`)}
        />
      ))}
    </Card>
  );
}
