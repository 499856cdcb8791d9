import { useEffect, type ReactNode } from "react";
import { Modal, Pressable, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AboveKeyboard } from "../platform/keyboard";
import { useModalEntrance } from "../platform/modal";
import { useOverlays } from "../state/overlays";
import { useTranslator } from "../state/translator";
import { useIsWide } from "../theme";
import { IconButton } from "./Button";
import { Text } from "./Text";

interface OverlayProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The dimmed layer under a sheet or a dialog. A tap on it, Escape and Android's back button all close it. */
export function Overlay({
  title,
  onClose,
  centered,
  children,
}: OverlayProps & { centered: boolean }): ReactNode {
  const isCovered = useOverlays(({ covered }) => covered);
  const mayShow = useModalEntrance();
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      visible={mayShow && !isCovered}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <AboveKeyboard>
          {/* Were a phone to flatten this view, its ground would lie over the backdrop and take the taps. */}
          <View
            collapsable={false}
            onAccessibilityEscape={onClose}
            className={`flex-1 items-center bg-bar/60 ${centered ? "justify-center p-4" : "justify-end"}`}
            style={{ paddingTop: top + 24 }}
          >
            {children}
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0 -z-10" />
          </View>
        </AboveKeyboard>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** By which the control that opened a sheet names it to a screen reader. */
export const SHEET_ID = "sheet";

const RISE = 48;
const DRAG_TO_CLOSE = 80;

/** Drag that follows the finger downward, and lets go of the thing dragged once it is far enough. */
export function useDragAway(onAway: () => void): {
  drag: ReturnType<typeof Gesture.Pan>;
  style: ReturnType<typeof useAnimatedStyle>;
} {
  const offset = useSharedValue(RISE);
  useEffect(() => offset.set(withTiming(0, { duration: 160 })), [offset]);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) =>
      translationY + velocityY / 10 > DRAG_TO_CLOSE ? onAway() : offset.set(withTiming(0)),
    );
  return { drag, style: useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] })) };
}

/** A bottom sheet, open for as long as it is rendered. `tall` holds its height while a search shortens it. */
export function Sheet({ title, onClose, tall, children }: OverlayProps & { tall?: boolean }): ReactNode {
  const { t } = useTranslator();
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  const { drag, style } = useDragAway(onClose);
  return (
    <Overlay title={title} onClose={onClose} centered={isWide}>
      <Animated.View
        style={[
          { width: "100%", maxWidth: 520, flexShrink: 1, height: tall ? 620 : undefined },
          style as object,
        ]}
      >
        <View
          id={SHEET_ID}
          className={`shrink grow overflow-hidden border border-line bg-sheet ${isWide ? "rounded-2xl" : "rounded-t-2xl"}`}
          style={{ paddingBottom: bottom + 8 }}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false} className="pe-2 ps-4 pt-2">
              <View className="h-1 w-9 self-center rounded-full bg-edge" />
              <View className="flex-row items-center gap-2">
                <Text role="heading" aria-level={2} look="heading" className="flex-1">
                  {title}
                </Text>
                <IconButton label={t("common.close")} icon="close" tone="muted" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {children}
        </View>
      </Animated.View>
    </Overlay>
  );
}
