import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createTint, type ColorRole } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

import { Icon } from './Icon';

interface IconBoxProps {
  icon: LucideIcon;
  color?: ColorRole;
  size?: number;
}

/** An icon on a rounded square tinted with its own colour. */
export function IconBox({ icon, color = 'accent', size = 36 }: IconBoxProps): ReactElement {
  const palette = usePalette();
  const geometry = { width: size, height: size, borderRadius: size / 3 };

  return (
    <View style={[styles.box, geometry, { backgroundColor: createTint(palette[color]) }]}>
      <Icon icon={icon} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
