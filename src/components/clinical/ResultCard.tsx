import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Route } from '@/domain/glucose';
import { radius, shadow, space } from '@/theme/tokens';
import { useLayout } from '@/theme/useLayout';
import { usePalette } from '@/theme/usePalette';

import { RouteBadge } from './RouteBadge';
import { AppText } from '../ui/AppText';
import { HeroGradient } from '../ui/HeroGradient';

interface ResultCardProps {
  title: string;
  route: Route | null;
  /** ResultFact elements, shown under a rule. */
  footer: ReactNode;
  children: ReactNode;
}

/** The gradient card that holds a calculator's main result. */
export function ResultCard({ title, route, footer, children }: ResultCardProps): ReactElement {
  const palette = usePalette();
  const { isNarrow } = useLayout();

  return (
    <View style={styles.shadow}>
      <HeroGradient style={[styles.card, { paddingHorizontal: isNarrow ? space.lg : space.xl }]}>
        <View style={[styles.row, styles.header]}>
          <AppText role="heading" variant="overline" color="onHeroVariant">
            {title}
          </AppText>
          {route && <RouteBadge route={route} />}
        </View>
        {children}
        <View style={[styles.row, styles.footer, { borderColor: palette.heroOverlay }]}>
          {footer}
        </View>
      </HeroGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: radius.card, boxShadow: shadow.hero },
  card: {
    paddingVertical: space.lg,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    rowGap: 6,
  },
  header: { minHeight: 30, columnGap: 2 },
  footer: { marginTop: 10, paddingTop: space.md, borderTopWidth: 1 },
});
