export const useModalEntrance = (): boolean => true;
