import { Appearance } from 'react-native';

import { createDisplay } from '@/services/device/display';

import { platform as mockPlatform } from './platformTests';

let mockScreen;

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockScreen.windowBrightness ?? mockScreen.systemBrightness,
  async setBrightnessAsync(brightness) {
    if (mockPlatform === 'android') mockScreen.windowBrightness = brightness;
    else mockScreen.systemBrightness = brightness;
  },
  async restoreSystemBrightnessAsync() {
    mockScreen.windowBrightness = null;
  },
}));

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockScreen.keepAwakeTags.add(tag),
  deactivateKeepAwake: async (tag) => mockScreen.keepAwakeTags.delete(tag),
}));

const IDLE_SCREEN = { systemBrightness: 0.4, windowBrightness: null, keepAwakeTags: new Set() };

let display;

beforeEach(() => {
  mockScreen = { ...IDLE_SCREEN, keepAwakeTags: new Set() };
  display = createDisplay();
});

test('presents at maximum brightness', async () => {
  await display.startPresentation();

  expect(mockScreen.windowBrightness ?? mockScreen.systemBrightness).toBe(1);
});

test('keeps the screen awake while presenting', async () => {
  await display.startPresentation();

  expect(mockScreen.keepAwakeTags.size).toBe(1);
});

test('restores the screen when stopped', async () => {
  await display.startPresentation();
  await display.stopPresentation();

  expect(mockScreen).toEqual(IDLE_SCREEN);
});

test('restores the screen when stopped before the start has settled', async () => {
  await Promise.all([display.startPresentation(), display.stopPresentation()]);

  expect(mockScreen).toEqual(IDLE_SCREEN);
});

test('restores the original brightness after two starts', async () => {
  await display.startPresentation();
  await display.startPresentation();
  await display.stopPresentation();

  expect(mockScreen).toEqual(IDLE_SCREEN);
});

test('keeps a brightness that the user set between two presentations', async () => {
  await display.startPresentation();
  await display.stopPresentation();
  mockScreen.systemBrightness = 0.7;

  await display.startPresentation();
  await display.stopPresentation();

  expect(mockScreen.systemBrightness).toBe(0.7);
});

test('changes nothing when stopped without a start', async () => {
  await display.stopPresentation();

  expect(mockScreen).toEqual(IDLE_SCREEN);
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('maps the %s appearance to the native color scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  createDisplay().setAppearance(appearance);
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
