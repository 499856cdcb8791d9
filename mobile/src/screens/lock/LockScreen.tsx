import { useCallback, useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Body, Page } from "../../components/layout/Screen";
import { Logo } from "../../components/Logo";
import { recognisesOwner } from "../../platform/biometrics";
import { enterPin, unlock, usePin } from "../../state/lock";
import { useTranslator } from "../../state/translator";
import { ForgottenPin } from "./ForgottenPin";
import { PinPad } from "./PinPad";

export function LockScreen({ erase }: { erase: () => Promise<void> }): ReactNode {
  const { t } = useTranslator();
  const usesBiometrics = usePin(({ biometrics }) => biometrics);
  const [isForgotten, setForgotten] = useState(false);

  // Whatever goes wrong with a scan, the keypad is still there.
  const scan = useCallback(async () => {
    if (await recognisesOwner(t("app.name"), t("common.cancel")).catch(() => false)) unlock();
  }, [t]);
  useEffect(() => void (usesBiometrics && scan()), [usesBiometrics, scan]);

  return (
    <Page>
      <Body>
        <View role="main" className="w-full max-w-96 grow justify-center gap-4 self-center">
          <View className="items-center">
            <Logo size={48} />
          </View>
          {isForgotten ? (
            <>
              <ForgottenPin erase={erase} />
              <Button label={t("common.back")} variant="link" onPress={() => setForgotten(false)} />
            </>
          ) : (
            <>
              <PinPad
                prompt={t("lock.enter")}
                onEntered={enterPin}
                onBiometrics={usesBiometrics ? scan : undefined}
              />
              <Button label={t("lock.forgot")} variant="link" onPress={() => setForgotten(true)} />
            </>
          )}
        </View>
      </Body>
    </Page>
  );
}
