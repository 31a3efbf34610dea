import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

/**
 * Reports the platform as Android until `jest.restoreAllMocks`. Returns a function that calls the
 * last back button listener added since.
 */
export function simulateAndroidBack() {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  return function pressAndroidBack() {
    const [, listener] = addListener.mock.lastCall;
    return act(listener);
  };
}
