export const LearnScreen: () => null = () => null;
