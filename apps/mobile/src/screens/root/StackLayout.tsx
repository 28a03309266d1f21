import { Stack } from 'expo-router';

import { useTheme } from '../../theme';

export function StackLayout() {
  const { colors } = useTheme();
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.screen } }} />;
}
