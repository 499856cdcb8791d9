import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, Heading, RowGroup } from "../../components/Card";
import { Toggle } from "../../components/form/ChoiceFields";
import { Field } from "../../components/form/Field";
import { Screen } from "../../components/layout/Screen";
import { Row } from "../../components/Row";
import { optionsOf, Segmented } from "../../components/Segmented";
import { useNavigator } from "../../navigation/useNavigator";
import { hasBiometrics, recognisesOwner } from "../../platform/biometrics";
import { usePin } from "../../state/lock";
import { showError } from "../../state/overlays";
import { THEMES, useSettings } from "../../state/settings";
import { useTranslator } from "../../state/translator";
import { AccountRows } from "../account/AccountRows";
import { LastBackupRow } from "../backup/LastBackupRow";
import { LocaleSelects } from "./LocaleSelects";

function LockRows(): ReactNode {
  const { t } = useTranslator();
  const { navigate } = useNavigator();
  const { pinHash, biometrics } = usePin();
  const { data: canScan } = useQuery({ queryKey: ["biometrics"], queryFn: hasBiometrics });
  const setBiometrics = async (isOn: boolean): Promise<void> =>
    usePin.setState({ biometrics: isOn && (await recognisesOwner(t("app.name"), t("common.cancel"))) });
  return (
    <RowGroup title={t("lock.title")}>
      <Row
        icon="lock"
        title={t(pinHash ? "lock.change" : "lock.set")}
        subtitle={t("lock.hint")}
        onPress={() => navigate("Pin", { purpose: "set" })}
      />
      {pinHash && (
        <Row icon="unlock" title={t("lock.remove")} onPress={() => navigate("Pin", { purpose: "remove" })} />
      )}
      {pinHash && (canScan || biometrics) && (
        <View className="px-4 py-1">
          <Toggle
            label={t("lock.biometrics")}
            value={biometrics}
            onChange={(isOn) => setBiometrics(isOn).catch(showError)}
          />
        </View>
      )}
    </RowGroup>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslator();
  const { theme } = useSettings();
  return (
    <Screen title={t("settings.title")} bookless>
      <AccountRows />
      <RowGroup>
        <LastBackupRow />
      </RowGroup>
      <LockRows />
      <Heading title={t("hub.app")} />
      <Card>
        <Field label={t("settings.theme")} bare>
          <Segmented
            label={t("settings.theme")}
            options={optionsOf(THEMES, (value) => t(`settings.themes.${value}`))}
            value={theme}
            onChange={(next) => useSettings.setState({ theme: next })}
          />
        </Field>
        <LocaleSelects currencyLabel={t("settings.currency")} currencyHint={t("settings.currencyHint")} />
      </Card>
    </Screen>
  );
}
