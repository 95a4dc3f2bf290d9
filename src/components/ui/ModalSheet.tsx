import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalFrame } from './ModalFrame';

/** Android ignores a keyboard request until the app's window regains focus from the modal's. */
const WINDOW_FOCUS_DELAY_MS = 100;

interface ModalSheetProps {
  title: string;
  isVisible: boolean;
  onRequestClose: () => void;
  /** Called once the sheet is gone and a field behind it can take the focus. */
  onClosed: () => void;
  children: ReactNode;
}

/** A bottom sheet whose content scrolls when it is taller than the window. */
export function ModalSheet({
  title,
  isVisible,
  onRequestClose,
  onClosed,
  children,
}: ModalSheetProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  return (
    <ModalFrame
      accessibilityLabel={title}
      placement="bottom"
      isVisible={isVisible}
      onRequestClose={onRequestClose}
      onHidden={() => setTimeout(onClosed, WINDOW_FOCUS_DELAY_MS)}
    >
      <View style={[styles.sheet, { backgroundColor: palette.surface }]}>
        <View style={styles.header}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton accessibilityLabel="Close" icon={X} onPress={onRequestClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.md }]}
        >
          {children}
        </ScrollView>
      </View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.lg,
    paddingBottom: space.xs,
    paddingHorizontal: space.xl,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: space.xs },
});
