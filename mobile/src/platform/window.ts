// A phone has neither an Escape key nor a tab to close; its back gestures reach the navigator.

export const useEscapeKey: (onEscape: (() => void) | null) => void = () => {};

/** Asks before the browser closes or reloads the page. */
export const useUnloadGuard: (isGuarded: boolean) => void = () => {};
