import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { KeyboardAvoidingView, StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import JetBrainsMonoBold from '../../../assets/fonts/JetBrainsMonoNL-Bold.ttf';
import JetBrainsMonoRegular from '../../../assets/fonts/JetBrainsMonoNL-Regular.ttf';
import JetBrainsMonoSemiBold from '../../../assets/fonts/JetBrainsMonoNL-SemiBold.ttf';
import { commitTextDrafts } from '../../components/form/AutosaveTextField';
import { OverlayHost } from '../../components/overlay/Portal';
import { ToastHost } from '../../components/overlay/Toast';
import { useRuntime, useSettings } from '../../hooks/useRuntime';
import { createTheme, ThemeContext } from '../../theme';
import { RecoveryBoundary } from './RecoveryBoundary';
import { StackLayout } from './StackLayout';
import { useAppLifecycle } from './useAppLifecycle';

/** The NL variant of JetBrains Mono has no ligatures, which React Native cannot disable in the standard one. */
const FONTS = {
  JetBrainsMonoRegular,
  JetBrainsMonoSemiBold,
  JetBrainsMonoBold,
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
  const navigationTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  useAppLifecycle(runtime);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <ThemeContext value={theme}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.screen }}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        {/* The only instance in the app: one that mounts while the keyboard is open does not avoid it. */}
        <KeyboardAvoidingView
          behavior="padding"
          // Tapping a button does not blur a native field, and its action must see the typed text.
          onTouchStart={commitTextDrafts}
          style={styles.fill}
        >
          <View style={styles.fill}>
            <RecoveryBoundary crashLog={runtime.crashLog}>
              <OverlayHost>
                <ThemeProvider value={navigationTheme}>
                  <StackLayout />
                </ThemeProvider>
              </OverlayHost>
              <ToastHost />
            </RecoveryBoundary>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
