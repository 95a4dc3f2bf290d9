import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorRole } from '@/theme/palette';
import { radius, size, space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ButtonTone = 'primary' | 'tonal' | 'plain' | 'caution' | 'danger';

const TONE_COLORS: Record<ButtonTone, { background?: ColorRole; content: ColorRole }> = {
  primary: { background: 'accent', content: 'onAccent' },
  tonal: { background: 'accentContainer', content: 'accent' },
  plain: { content: 'accent' },
  caution: { background: 'cautionFill', content: 'onCautionFill' },
  danger: { background: 'dangerFill', content: 'onDangerFill' },
};

interface ActionButtonProps {
  label: string;
  /** Starts with `label`, and adds the context that a sighted user has. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  tone?: ButtonTone;
  shape?: 'block' | 'pill';
  disabled?: boolean;
  onPress: () => void;
}

/** A labelled button. */
export function ActionButton({
  label,
  accessibilityLabel,
  icon,
  tone = 'tonal',
  shape = 'block',
  disabled,
  onPress,
}: ActionButtonProps): ReactElement {
  const palette = usePalette();
  const { background, content } = TONE_COLORS[tone];
  const isBlock = shape === 'block';

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        styles[shape],
        background ? { backgroundColor: palette[background] } : styles.unfilled,
      ]}
    >
      {icon && <Icon icon={icon} color={content} size={isBlock ? 18 : 16} />}
      <AppText variant={isBlock ? 'rowTitle' : 'control'} color={content} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  block: { minHeight: size.control, gap: space.sm, padding: space.sm, borderRadius: radius.button },
  pill: { gap: 6, paddingHorizontal: 14, borderRadius: radius.full },
  unfilled: { paddingHorizontal: space.xs },
  label: { flexShrink: 1, textAlign: 'center' },
});
