import { useRef, useState, useSyncExternalStore, type ReactNode, type RefObject } from "react";
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  TextInput,
  View,
  type ScrollView,
  type ScrollViewProps,
} from "react-native";

function onKeyboardMove(listener: () => void): () => void {
  const moves = [
    Keyboard.addListener("keyboardDidShow", listener),
    Keyboard.addListener("keyboardDidHide", listener),
  ];
  return () => moves.forEach((move) => move.remove());
}

/** `KeyboardAvoidingView` misses a keyboard that stayed open from the last screen, as Android tells of it once. */
function AboveAndroidKeyboard({ children }: { children: ReactNode }): ReactNode {
  const keyboardTop = useSyncExternalStore(onKeyboardMove, () => Keyboard.metrics()?.screenY ?? Infinity);
  const [bottom, setBottom] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => setBottom(layout.y + layout.height)}
      style={{ flex: 1, paddingBottom: Math.max(0, bottom - keyboardTop) }}
    >
      {children}
    </View>
  );
}

/** Fills the room that the keyboard leaves. Its parent must begin at the top of the window. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  if (Platform.OS === "android") return <AboveAndroidKeyboard>{children}</AboveAndroidKeyboard>;
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Room for the field's hint or error. */
const BELOW_FIELD = 32;

export type FollowingProps = ScrollViewProps & { ref?: RefObject<ScrollView | null> };

/** Props for a `ScrollView` that bring the field being typed in back into sight when the keyboard shortens it. */
export function useFollowFocus(): FollowingProps {
  const [ref, content, offset] = [useRef<ScrollView>(null), useRef<View>(null), useRef(0)];
  return {
    ref,
    innerViewRef: content as RefObject<View>,
    onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent: { layout } }) => {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, top, _width, height) => {
        const y = Math.min(top, top + height + BELOW_FIELD - layout.height);
        if (y > offset.current) ref.current?.scrollTo({ y });
      });
    },
  };
}
