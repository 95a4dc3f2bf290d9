import type { LucideIcon } from 'lucide-react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NO_FIGURE } from '@/format/figures';

import { ResultCard } from './ResultCard';
import { ResultFact } from './ResultFact';
import { ResultFigure } from './ResultFigure';
import { Icon } from '../ui/Icon';

interface EmptyResultCardProps {
  title: string;
  unit: string;
  watermark: LucideIcon;
  /** Why there is no result. */
  prompt: string;
  promptIcon?: LucideIcon;
}

/** The result card while there is no figure to show. */
export function EmptyResultCard({
  title,
  unit,
  watermark,
  prompt,
  promptIcon = Pencil,
}: EmptyResultCardProps): ReactElement {
  return (
    <ResultCard title={title} route={null} footer={<ResultFact icon={promptIcon} text={prompt} />}>
      <View style={styles.watermark}>
        <Icon icon={watermark} color="onHero" size={88} />
      </View>
      <ResultFigure figure={NO_FIGURE} unit={unit} />
    </ResultCard>
  );
}

const styles = StyleSheet.create({
  watermark: { position: 'absolute', top: 18, right: 14, opacity: 0.16 },
});
