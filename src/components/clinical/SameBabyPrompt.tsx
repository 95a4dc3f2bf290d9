import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/theme/tokens';
import { useLayout } from '@/theme/useLayout';
import { usePalette } from '@/theme/usePalette';

import { ActionButton } from '../ui/ActionButton';
import { IconText } from '../ui/IconText';
import { useAnnouncement } from '../ui/useAnnouncement';

const QUESTION = 'Still the same baby?';

interface SameBabyPromptProps {
  onConfirm: () => void;
}

/** Asks whether an old weight still applies. */
export function SameBabyPrompt({ onConfirm }: SameBabyPromptProps): ReactElement {
  const palette = usePalette();
  const { isNarrow } = useLayout();
  useAnnouncement(QUESTION);

  return (
    <View
      style={[
        styles.prompt,
        isNarrow ? styles.stack : styles.row,
        { backgroundColor: palette.cautionContainer },
      ]}
    >
      <IconText icon={Clock} variant="bodyStrong" color="caution">
        {QUESTION}
      </IconText>
      <ActionButton label="Same baby" tone="caution" shape="pill" onPress={onConfirm} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    gap: space.sm,
    marginHorizontal: space.lg,
    marginBottom: space.md,
    borderRadius: radius.button,
  },
  stack: { padding: space.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 6,
    paddingLeft: space.md,
  },
});
