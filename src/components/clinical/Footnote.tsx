import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';

import { IconText } from '../ui/IconText';

interface FootnoteProps {
  /** The limits of the current result. */
  notes: readonly string[];
}

/** The notes and the disclaimer at the end of a calculator. */
export function Footnote({ notes }: FootnoteProps): ReactElement {
  return (
    <View style={styles.footnote}>
      {notes.map((note) => (
        <IconText key={note} icon={Info} variant="footnote" color="onSurfaceVariant">
          {note}
        </IconText>
      ))}
      <IconText icon={ShieldCheck} variant="footnote" color="onSurfaceVariant">
        Supports, but does not replace, clinical decisions. Check against local guidelines.
      </IconText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { gap: space.sm, paddingHorizontal: space.sm, paddingTop: space.xs },
});
