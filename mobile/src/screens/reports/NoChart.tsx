import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { useTranslator } from "../../state/translator";

export function NoChart(): ReactNode {
  const { t } = useTranslator();
  return (
    <View className="items-center gap-2 rounded-lg border border-dashed border-edge p-6">
      <Icon name="reports" size={24} />
      <Text look="small" tone="muted" align="center">
        {t("reports.noData")}
      </Text>
    </View>
  );
}
