import type { ErrorBoundaryProps } from 'expo-router';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconBox } from '@/components/ui/IconBox';
import { MessagePanel } from '@/components/ui/MessagePanel';
import { ThemeRoot } from '@/theme/ThemeRoot';
import { space } from '@/theme/tokens';

/** The root error boundary. It renders outside AppRoot, so it cannot read the store. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ThemeRoot theme="system">
      <SafeAreaView role="main" style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <MessagePanel
            illustration={<IconBox icon={OctagonAlert} color="danger" size={56} />}
            title="Something went wrong"
            message="Cotside stopped so that it would not show a wrong figure. Try again, then check your entries."
          >
            <ActionButton label="Try again" tone="primary" onPress={() => void retry()} />
          </MessagePanel>
        </ScrollView>
      </SafeAreaView>
    </ThemeRoot>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 440,
    padding: space.lg,
  },
});
