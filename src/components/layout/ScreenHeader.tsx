import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';
import { useLayout } from '@/theme/useLayout';

import { AppText } from '../ui/AppText';

interface ScreenHeaderProps {
  title: string;
  subtitle: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A screen's title and subtitle, with a button before or after them. */
export function ScreenHeader({
  title,
  subtitle,
  leading,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { isNarrow, isVeryNarrow } = useLayout();

  return (
    <View style={[styles.header, isVeryNarrow ? styles.stack : styles.row]}>
      <View style={[styles.row, styles.heading, !isVeryNarrow && styles.fill]}>
        {leading}
        <View style={styles.fill}>
          <AppText role="heading" variant={isNarrow || leading ? 'heading' : 'screenTitle'}>
            {title}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        </View>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs, paddingTop: 6, paddingLeft: space.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  stack: { alignItems: 'flex-start' },
  heading: { alignSelf: 'stretch', gap: space.md },
  fill: { flexGrow: 1, width: 0 },
});
