import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TitledPanel } from '@/components/ui/TitledPanel';
import { radius, space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { REFERENCES } from '../references';

/** The numbered references, each under the fact that it supports. */
export function ReferencePanel(): ReactElement {
  const palette = usePalette();

  return (
    <TitledPanel title="References" icon={BookOpen} isPadded>
      {REFERENCES.map(({ fact, citation }, index) => (
        <View key={citation} accessible style={styles.reference}>
          <View style={[styles.number, { backgroundColor: palette.accentContainer }]}>
            <AppText variant="columnLabel" color="accent">
              {index + 1}
            </AppText>
          </View>
          <View style={styles.text}>
            <AppText variant="control">{fact}</AppText>
            <AppText variant="caption" color="onSurfaceVariant">
              {citation}
            </AppText>
          </View>
        </View>
      ))}
    </TitledPanel>
  );
}

const styles = StyleSheet.create({
  reference: { flexDirection: 'row', gap: space.md },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: radius.full,
  },
  text: { flex: 1, gap: 2, paddingTop: 3 },
});
