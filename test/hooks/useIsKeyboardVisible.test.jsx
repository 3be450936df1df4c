import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { useIsKeyboardVisible } from '../../src/hooks/useIsKeyboardVisible';

const emitKeyboardEvent = name => act(() => DeviceEventEmitter.emit(name, {}));

afterEach(() => emitKeyboardEvent('keyboardDidHide'));

test.each([
  [['keyboardWillShow'], true],
  [['keyboardDidShow'], true],
  [['keyboardDidShow', 'keyboardWillHide'], false],
  [['keyboardDidShow', 'keyboardDidHide'], false],
])('after %j it returns %s', (eventNames, expected) => {
  const { result } = renderHook(useIsKeyboardVisible);

  eventNames.forEach(emitKeyboardEvent);

  expect(result.current).toBe(expected);
});
