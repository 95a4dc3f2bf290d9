import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '@/components/layout/ToastHost';
import { createTypingStore, TypingContext } from '@/components/ui/field/typingStore';
import { ServicesContext, type Services } from '@/services/ServicesContext';
import { StoreContext, useAppSelector } from '@/store/StoreContext';
import { usePersistedStore } from '@/store/usePersistedStore';
import { FONT_ASSETS } from '@/theme/textStyles';
import { ThemeRoot } from '@/theme/ThemeRoot';

void SplashScreen.preventAutoHideAsync();

interface AppRootProps {
  services: Services;
}

function ThemedNavigator(): ReactElement {
  const theme = useAppSelector((state) => state.settings.theme);

  return (
    <ThemeRoot theme={theme}>
      <Stack screenOptions={{ headerShown: false }} />
      <ToastHost />
    </ThemeRoot>
  );
}

/** Provides the services and the store. The splash stays up until fonts and state are ready. */
export function AppRoot({ services }: AppRootProps): ReactElement | null {
  const store = usePersistedStore(services.storage);
  const [typingStore] = useState(createTypingStore);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = store !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <ServicesContext value={services}>
      <StoreContext value={store}>
        <TypingContext value={typingStore}>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <ThemedNavigator />
            </KeyboardProvider>
          </GestureHandlerRootView>
        </TypingContext>
      </StoreContext>
    </ServicesContext>
  );
}
