export const InventoryScreen: () => null = () => null;
