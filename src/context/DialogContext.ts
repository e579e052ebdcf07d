import { createContext } from 'react';
import type { IconName } from '../constants/icons';
import { useRequiredContext } from './useRequiredContext';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

export interface MenuOptions {
  title: string;
  actions: MenuAction[];
}

/**
 * Results arrive after the dialog has closed, so a callback can navigate or open a system picker.
 * iOS presents one modal at a time: open a dialog only while no BottomSheet is visible.
 */
export interface Dialogs {
  confirm(options: ConfirmOptions): Promise<boolean>;
  showMenu(options: MenuOptions): void;
}

export const DialogContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  return useRequiredContext(DialogContext, 'DialogContext');
}
