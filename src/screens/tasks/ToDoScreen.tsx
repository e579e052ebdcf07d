export const ToDoScreen: () => null = () => null;
