import type { Slot } from "@daybook/store/sync";
import AsyncStorage from "@react-native-async-storage/async-storage";

export const storageSlot = (key: string): Slot => ({
  read: () => AsyncStorage.getItem(key),
  write: (text) => (text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text)),
});

export const retrySlot = (userId: string): Slot => storageSlot(`daybook.retry.${userId}`);
