jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// expo-router's testing library substitutes this mock, which lacks functions that react-native-sortables calls.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
