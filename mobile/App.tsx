import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { CrashBoundary } from "./src/app/CrashBoundary";
import { LockGate } from "./src/app/LockGate";
import { ReminderOpener, Reminders } from "./src/app/Reminders";
import { StoreGate } from "./src/app/StoreGate";
import { useStartUp } from "./src/app/useStartUp";
import { DialogHost } from "./src/components/Dialog";
import { ICON_FONT } from "./src/components/Icon";
import { ToastHost } from "./src/components/Toast";
import { RootNavigator } from "./src/navigation/RootNavigator";
import { AccountGate } from "./src/screens/account/AccountGate";
import { useScheme } from "./src/theme";

export function App(): ReactNode {
  const isReady = useStartUp();
  const scheme = useScheme();
  const [hasIcons, iconFailure] = useFonts(ICON_FONT);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <StatusBar style={scheme === "dark" ? "light" : "dark"} />
        <View className="flex-1 bg-page">
          {isReady && (hasIcons || iconFailure) && (
            <CrashBoundary>
              <LockGate>
                <StoreGate>
                  <Reminders />
                  <AccountGate>
                    <RootNavigator />
                    <ReminderOpener />
                  </AccountGate>
                </StoreGate>
              </LockGate>
              <ToastHost />
              <DialogHost />
            </CrashBoundary>
          )}
        </View>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
