import '@shopify/flash-list/jestSetup';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

configure({ asyncUtilTimeout: 10_000 });

notifyManager.setNotifyFunction(notify => act(notify));

// Tests run on real timers, and these library components update from their own timers.
const TIMER_DRIVEN_COMPONENTS = ['BottomTabView', 'ForwardRef(FlashList)', 'ViewHolderCollection'];
const logError = console.error;
console.error = (message, ...details) => {
  const isActWarning = String(message).includes('not wrapped in act');
  if (!isActWarning || !TIMER_DRIVEN_COMPONENTS.includes(details[0])) logError(message, ...details);
};

beforeEach(() => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
});

// The preset's Modal never calls onDismiss. iOS calls it after the modal is hidden.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useRef } = jest.requireActual('react');
  function Modal({ visible = true, onDismiss, ...props }) {
    const wasVisible = useRef(visible);
    useEffect(() => {
      if (wasVisible.current && !visible) onDismiss?.();
      wasVisible.current = visible;
    });
    return visible ? createElement('Modal', props) : null;
  }
  return { __esModule: true, default: Modal };
});
