import { useLayoutEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";

/**
 * Puts away the keyboard of the screen below a modal, and says when the modal may show. iOS drops one that is
 * presented while another is leaving, as when a menu's item asks a question, so there it waits a frame.
 */
export function useModalEntrance(): boolean {
  const [mayShow, setMayShow] = useState(Platform.OS !== "ios");
  useLayoutEffect(() => {
    Keyboard.dismiss();
    const frame = requestAnimationFrame(() => setMayShow(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return mayShow;
}
