/** One text that outlives the app: in the keychain for tokens, in AsyncStorage for the retry state. */
export interface Slot {
  read: () => Promise<string | null>;
  /** Null removes it. */
  write: (text: string | null) => Promise<void>;
}

export const readSlot = async <T>(slot: Slot): Promise<T | null> => JSON.parse((await slot.read()) ?? "null");

export function memorySlot(): Slot {
  let held: string | null = null;
  return { read: async () => held, write: async (text) => void (held = text) };
}
