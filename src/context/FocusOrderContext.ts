import { createContext, type RefObject } from 'react';
import type { TextInput } from 'react-native';

/** The text inputs of one screen, in mount order. The return key moves to the next one. */
export const FocusOrderContext = createContext<Set<RefObject<TextInput | null>> | null>(null);
