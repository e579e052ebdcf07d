import '@shopify/flash-list/jestSetup';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

configure({ asyncUtilTimeout: 10_000 });

notifyManager.setNotifyFunction(notify => act(notify));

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
