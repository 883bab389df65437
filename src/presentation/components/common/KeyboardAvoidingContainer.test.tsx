import {
  act,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { KeyboardAvoidingContainer } from './KeyboardAvoidingContainer';

async function renderOnAndroid({ height }: { height: number }) {
  jest.replaceProperty(Platform, 'OS', 'android');
  await renderAsync(<KeyboardAvoidingContainer />);
  await fireEventAsync(screen.root, 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height } },
    persist() {},
  });
}

async function emitKeyboardEvent(name: string, screenY: number) {
  await act(async () =>
    DeviceEventEmitter.emit(name, { endCoordinates: { screenY } }),
  );
}

afterEach(() => jest.restoreAllMocks());

it('pads by the overlap with the keyboard on Android', async () => {
  await renderOnAndroid({ height: 800 });

  await emitKeyboardEvent('keyboardDidShow', 500);

  expect(screen.root).toHaveStyle({ paddingBottom: 300 });
});

it('leaves no padding for the system bars after the keyboard hides on Android', async () => {
  await renderOnAndroid({ height: 800 });
  await emitKeyboardEvent('keyboardDidShow', 500);

  await emitKeyboardEvent('keyboardDidHide', 728);

  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});
