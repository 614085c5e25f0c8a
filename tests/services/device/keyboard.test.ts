import { EventEmitter } from 'node:events';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { createKeyboard } from '@/services/device/keyboard';

let nativeEvents;
let keyboard;

beforeEach(() => {
  nativeEvents = new EventEmitter();
  KeyboardEvents.addListener.mockImplementation((name, listener) =>
    nativeEvents.on(name, listener),
  );
  keyboard = createKeyboard();
});

test('starts hidden', () => {
  expect(keyboard.isVisible()).toBe(false);
});

test('tracks the keyboard without a subscriber', () => {
  nativeEvents.emit('keyboardWillShow');

  expect(keyboard.isVisible()).toBe(true);
});

test('reports each change when its animation starts', () => {
  const reportedValues = [];
  keyboard.subscribe(() => reportedValues.push(keyboard.isVisible()));

  nativeEvents.emit('keyboardWillShow');
  nativeEvents.emit('keyboardWillHide');

  expect(reportedValues).toEqual([true, false]);
});

test('ignores the repeated event when the focus moves to another field', () => {
  const listener = jest.fn();
  keyboard.subscribe(listener);

  nativeEvents.emit('keyboardWillShow');
  nativeEvents.emit('keyboardWillShow');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports nothing after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = keyboard.subscribe(listener);

  unsubscribe();
  nativeEvents.emit('keyboardWillShow');

  expect(listener).not.toHaveBeenCalled();
});
