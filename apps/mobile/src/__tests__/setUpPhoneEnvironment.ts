jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// expo-router's testing library substitutes this mock, which lacks functions that react-native-sortables calls.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
// Metro resolves this entry to its source. Jest would load the compiled copy, whose callbacks are not worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// The preset's views have no size, so a list would render no row.
Object.assign(jest.requireActual('@react-native/jest-preset/jest/MockNativeMethods').default, {
  getBoundingClientRect: () => ({ top: 0, bottom: 640, width: 360, height: 640 }),
  measureLayout: (_ancestor: unknown, onSuccess: (...layout: number[]) => void) => onSuccess(0, 0, 360, 640),
});
// Reanimated warns about a ScrollView without a native tag.
jest.requireActual('react-native').ScrollView.prototype.getScrollableNode.mockReturnValue(1);

// Hermes has no Buffer, and libraries select their Node code when it exists.
Reflect.deleteProperty(globalThis, 'Buffer');
