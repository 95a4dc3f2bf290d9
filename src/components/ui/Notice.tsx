import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/theme/palette';
import { radius, space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const TONE_COLORS = {
  neutral: { background: 'surfaceVariant', icon: 'accent', text: 'onSurface' },
  caution: { background: 'cautionContainer', icon: 'caution', text: 'caution' },
  danger: { background: 'dangerFill', icon: 'onDangerFill', text: 'onDangerFill' },
} satisfies Record<string, Record<string, ColorRole>>;

interface NoticeProps {
  tone: keyof typeof TONE_COLORS;
  icon: LucideIcon;
  title: string;
  detail: string;
  onDismiss?: () => void;
}

/** A tinted message with an icon, a title and an explanation. */
export function Notice({ tone, icon, title, detail, onDismiss }: NoticeProps): ReactElement {
  const palette = usePalette();
  const colors = TONE_COLORS[tone];

  return (
    <View style={[styles.notice, { backgroundColor: palette[colors.background] }]}>
      <Icon icon={icon} color={colors.icon} size={20} />
      <View accessible role={tone === 'neutral' ? undefined : 'alert'} style={styles.text}>
        <AppText variant="bodyStrong" color={colors.text}>
          {title}
        </AppText>
        <AppText variant="detail" color={colors.text}>
          {detail}
        </AppText>
      </View>
      {onDismiss && (
        <View style={styles.dismissButton}>
          <IconButton
            accessibilityLabel="Dismiss"
            icon={X}
            color={colors.text}
            background={colors.background}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: radius.button,
  },
  text: { flex: 1, gap: 2 },
  dismissButton: { margin: -10 },
});
