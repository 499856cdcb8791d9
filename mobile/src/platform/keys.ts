/** Reports each key of a computer's keyboard. A phone has only the keys on screen. */
export const useKeys: (onKey: ((key: string) => void) | null) => void = () => {};
