import { createBook, listBooks, type Writer } from "@daybook/store";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Body, Page } from "../../components/layout/Screen";
import { Logo } from "../../components/Logo";
import { Text } from "../../components/Text";
import { useWrite } from "../../hooks/useWrite";
import { useNavigator } from "../../navigation/useNavigator";
import { useSettings } from "../../state/settings";
import { useTranslator } from "../../state/translator";
import { openSamples } from "../books/samples";
import { LocaleSelects } from "../settings/LocaleSelects";

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslator();
  const [write, { navigate }] = [useWrite(), useNavigator()];
  const currency = useSettings((settings) => settings.currency);
  const [started, setStarted] = useState<"guest" | "samples" | null>(null);

  async function start(way: "guest" | "samples"): Promise<void> {
    setStarted(way);
    const worked = await write(async (writer: Writer) => {
      if ((await listBooks(writer.db)).length > 0) return;
      await createBook(writer, { kind: "personal", name: t("books.personal"), currency });
      if (way === "samples") await openSamples(writer);
    });
    if (!worked) setStarted(null);
  }

  return (
    <Page>
      <Body>
        <View className="w-full max-w-96 grow justify-center gap-4 self-center">
          <View className="items-center gap-2 py-6">
            <Logo size={72} />
            <Text role="heading" aria-level={1} look="hero" className="pt-2">
              {t("app.name")}
            </Text>
            <Text tone="muted" align="center">
              {t("onboarding.tagline")}
            </Text>
          </View>
          <LocaleSelects currencyLabel={t("fields.currency")} />
          <View className="gap-2 pt-2">
            <Button label={t("onboarding.guest")} busy={started === "guest"} onPress={() => start("guest")} />
            <Button
              label={t("account.signInWithEmail")}
              variant="secondary"
              onPress={() => navigate("SignIn")}
            />
            <Button
              label={t("books.trySamples")}
              variant="link"
              busy={started === "samples"}
              onPress={() => start("samples")}
            />
          </View>
          <Text look="small" tone="muted" align="center">
            {t("onboarding.guestHint")}
          </Text>
        </View>
      </Body>
    </Page>
  );
}
