import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';

import { AppText } from './AppText';
import { Panel } from './Panel';

interface MessagePanelProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The actions that the message offers. */
  children: ReactNode;
}

/** A centred card for an empty state, an error or a confirmation. */
export function MessagePanel({
  illustration,
  title,
  message,
  children,
}: MessagePanelProps): ReactElement {
  return (
    <Panel style={styles.panel}>
      <View style={styles.illustration}>{illustration}</View>
      <View style={styles.column}>
        <AppText role="heading" variant="heading" style={styles.text}>
          {title}
        </AppText>
        <AppText variant="body" color="onSurfaceVariant" style={styles.text}>
          {message}
        </AppText>
      </View>
      <View style={styles.column}>{children}</View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: space.xl, padding: space.xl, paddingTop: space.xxxl },
  illustration: { flexDirection: 'row', gap: space.sm },
  column: { width: '100%', maxWidth: 340, gap: space.sm },
  text: { textAlign: 'center' },
});
