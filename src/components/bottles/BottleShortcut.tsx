export const BottleShortcut: () => null = () => null;
