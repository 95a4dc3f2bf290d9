import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorRole } from '@/theme/palette';
import { radius } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  accessibilityLabel: string;
  icon: LucideIcon;
  color?: ColorRole;
  background?: ColorRole;
  onPress: () => void;
}

/** A round button with an icon and no visible label. */
export function IconButton({
  accessibilityLabel,
  icon,
  color = 'accent',
  background = 'accentContainer',
  onPress,
}: IconButtonProps): ReactElement {
  const palette = usePalette();

  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.button, { backgroundColor: palette[background] }]}
    >
      <Icon icon={icon} color={color} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
