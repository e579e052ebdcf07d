export const ProRows: () => null = () => null;
