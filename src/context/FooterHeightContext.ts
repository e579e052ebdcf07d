import { createContext } from 'react';

/** Registers a mounted footer's height, and returns the function that unregisters it. */
export type RegisterFooter = (height: number) => () => void;

/** Null outside `ToastProvider`, as on the start-up error screen. */
export const FooterHeightContext = createContext<RegisterFooter | null>(null);
