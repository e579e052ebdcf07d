export const NextUpCard: () => null = () => null;
