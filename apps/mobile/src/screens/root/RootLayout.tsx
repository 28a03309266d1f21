import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { JetBrainsMono_600SemiBold } from '@expo-google-fonts/jetbrains-mono/600SemiBold';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { AppState, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayHost } from '../../components/overlay/Portal';
import { ToastHost } from '../../components/overlay/Toast';
import { useRuntime, useSettings } from '../../hooks/useRuntime';
import { createTheme, ThemeContext } from '../../theme';
import { RecoveryBoundary } from './RecoveryBoundary';
import { StackLayout } from './StackLayout';

const FONTS = {
  JetBrainsMono_400Regular,
  JetBrainsMono_600SemiBold,
  JetBrainsMono_700Bold,
  ...Ionicons.font,
};

export function RootLayout() {
  const runtime = useRuntime();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const appearance = useSettings((settings) => settings.appearance);
  const font = useSettings((settings) => settings.font);
  const systemColorScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const theme = useMemo(() => createTheme(colorScheme, font), [colorScheme, font]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      runtime.setForeground(state !== 'background'),
    );
    return () => subscription.remove();
  }, [runtime]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <ThemeContext value={theme}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.screen }}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        <RecoveryBoundary crashLog={runtime.crashLog}>
          <OverlayHost>
            <StackLayout />
          </OverlayHost>
          <ToastHost />
        </RecoveryBoundary>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}
