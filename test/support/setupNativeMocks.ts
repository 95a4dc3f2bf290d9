import { TextInput } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

// React Native's TextInput mock lacks this method.
TextInput.prototype.setSelection = jest.fn();

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// expo-router's testing library installs Reanimated's mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
// Its worklets do not run under Jest. The browser checks cover the swipe.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => 'Swipeable');

/** LogBox ignores this warning in the app too: see ModalFrame. */
const IGNORED_WARNING = /^InteractionManager has been deprecated/;

const errorSpy = jest.spyOn(console, 'error').mockImplementation();
const warningSpy = jest.spyOn(console, 'warn').mockImplementation();

afterEach(() => {
  const logCalls = [...errorSpy.mock.calls, ...warningSpy.mock.calls];
  jest.clearAllMocks();

  expect(logCalls.filter(([message]) => !IGNORED_WARNING.test(message))).toEqual([]);
});
