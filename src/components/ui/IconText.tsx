import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/theme/palette';
import { TEXT_VARIANTS, type TextVariant } from '@/theme/textStyles';
import { useLayout } from '@/theme/useLayout';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface IconTextProps {
  icon: LucideIcon;
  variant: TextVariant;
  color: ColorRole;
  children: ReactNode;
}

/** Wrapping text with an icon centred on its first line. */
export function IconText({ icon, variant, color, children }: IconTextProps): ReactElement {
  const { fontScale } = useLayout();
  const { fontSize, lineHeight = fontSize } = TEXT_VARIANTS[variant].style;

  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: lineHeight * fontScale }]}>
        <Icon icon={icon} color={color} size={fontSize + 2} />
      </View>
      <AppText variant={variant} color={color} style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, gap: 6 },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
