import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useOverlays } from "../state/overlays";
import { useTranslator } from "../state/translator";
import { Button } from "./Button";
import { Columns } from "./Card";
import { Overlay } from "./Sheet";
import { Text } from "./Text";

/** Draws the question that `confirm` asks. */
export function DialogHost(): ReactNode {
  const { t } = useTranslator();
  const question = useOverlays((overlays) => overlays.question);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = t("common.cancel"), destructive, answer } = question;
  return (
    <Overlay title={title} centered onClose={() => answer(false)}>
      <View className="w-full max-w-96 shrink rounded-2xl border border-line bg-sheet">
        <ScrollView contentContainerClassName="gap-3 p-4">
          <Text role="heading" aria-level={2} look="heading">
            {title}
          </Text>
          {message && <Text tone="muted">{message}</Text>}
          <Columns>
            <Button label={cancelLabel} variant="secondary" onPress={() => answer(false)} />
            <Button
              label={confirmLabel}
              variant={destructive ? "negative" : "primary"}
              onPress={() => answer(true)}
            />
          </Columns>
        </ScrollView>
      </View>
    </Overlay>
  );
}
