import { KeyboardEvents } from 'react-native-keyboard-controller';

import type { Keyboard } from '@/types/Services';

/** `KeyboardController.isVisible` is not used because it stays true until the animation ends. */
export function createKeyboard(): Keyboard {
  const listeners = new Set<() => void>();
  let isKeyboardVisible = false;

  function setVisibility(isVisible: boolean): void {
    if (isVisible === isKeyboardVisible) return;
    isKeyboardVisible = isVisible;
    listeners.forEach((listener) => listener());
  }

  KeyboardEvents.addListener('keyboardWillShow', () => setVisibility(true));
  KeyboardEvents.addListener('keyboardWillHide', () => setVisibility(false));

  return {
    isVisible: () => isKeyboardVisible,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
