import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/theme/palette';
import { space } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconBox } from './IconBox';

export interface ListRowProps {
  icon: LucideIcon;
  iconColor?: ColorRole;
  title: string;
  titleLineCount?: number;
  subtitle: string;
  subtitleColor?: ColorRole;
  trailing?: ReactNode;
}

/** A row with a tinted icon, a title and a subtitle. */
export function ListRow({
  icon,
  iconColor,
  title,
  titleLineCount,
  subtitle,
  subtitleColor = 'onSurfaceVariant',
  trailing,
}: ListRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconBox icon={icon} color={iconColor} />
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={titleLineCount}>
          {title}
        </AppText>
        <AppText variant="caption" color={subtitleColor}>
          {subtitle}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
