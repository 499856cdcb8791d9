import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { showToast, useOverlays, type Toast } from "../state/overlays";
import { Icon } from "./Icon";
import { useDragAway } from "./Sheet";
import { Text } from "./Text";

const SHORT_MS = 3_000;
const LONG_MS = 8_000;
/** Above the tab bar and the floating button. */
const LIFT = 144;

const dismiss = (): void => showToast(null);

function ToastBar({ toast }: { toast: Toast }): ReactNode {
  const { message, isError, isReminder, action } = toast;
  const { drag, style } = useDragAway(dismiss);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismiss, toast.action || toast.isError ? LONG_MS : SHORT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[{ maxWidth: 480 }, style as object]}>
        <View
          role={isError ? "alert" : "status"}
          className="min-h-12 flex-row items-center gap-3 rounded-xl border border-edge bg-bar-raised px-4"
        >
          <Icon
            name={isError ? "warning" : isReminder ? "reminder" : "check"}
            tone={isError ? "barAccent" : "onBarMuted"}
          />
          <Text tone="onBar" className="shrink py-3">
            {message}
          </Text>
          {action && (
            <Pressable
              role="button"
              onPress={() => (dismiss(), action.run())}
              className="min-h-11 min-w-11 shrink justify-center active:opacity-60"
            >
              <Text look="strong" tone="barAccent" align="end">
                {action.label}
              </Text>
            </Pressable>
          )}
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

export function ToastHost(): ReactNode {
  const toast = useOverlays((overlays) => (overlays.covered ? null : overlays.toast));
  const { bottom } = useSafeAreaInsets();
  if (!toast) return null;
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-4 items-center"
      style={{ bottom: bottom + LIFT }}
    >
      <ToastBar toast={toast} />
    </View>
  );
}
