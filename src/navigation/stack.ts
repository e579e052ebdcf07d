import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { RootStackParamList } from './types';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/**
 * A form slides up but remains a card in the stack. A native modal would cover the toasts and block
 * the dialogs, which render at the root.
 */
export const FORM_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };
