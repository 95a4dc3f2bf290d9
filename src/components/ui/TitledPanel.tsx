import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';

import { AppText } from './AppText';
import { HeroGradient } from './HeroGradient';
import { Icon } from './Icon';
import { Panel } from './Panel';

interface TitledPanelProps {
  title: string;
  icon: LucideIcon;
  /** Pads and spaces the content. Full-width rows have their own padding. */
  isPadded?: boolean;
  children: ReactNode;
}

/** A card with its title on a gradient band. */
export function TitledPanel({ title, icon, isPadded, children }: TitledPanelProps): ReactElement {
  return (
    <Panel>
      <HeroGradient style={styles.band}>
        <Icon icon={icon} color="onHero" size={16} />
        <AppText role="heading" variant="overline" color="onHero" style={styles.title}>
          {title}
        </AppText>
      </HeroGradient>
      <View style={isPadded && styles.paddedContent}>{children}</View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 9,
  },
  title: { flexShrink: 1 },
  paddedContent: { gap: space.md, padding: space.lg },
});
