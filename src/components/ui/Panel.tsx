import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, shadow } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

/** A card that clips its content to its rounded corners. `style` applies to the content. */
export function Panel({ style, ...viewProps }: ViewProps): ReactElement {
  const palette = usePalette();

  // The shadow and the clip are on separate views, so that neither platform clips the shadow.
  return (
    <View
      style={[styles.frame, { backgroundColor: palette.surface, borderColor: palette.outline }]}
    >
      <View style={[styles.content, style]} {...viewProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radius.card, boxShadow: shadow.card },
  content: { borderRadius: radius.card - 1, overflow: 'hidden' },
});
