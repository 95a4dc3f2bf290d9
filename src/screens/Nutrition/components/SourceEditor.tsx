import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { FadeInView } from '@/components/ui/FadeInView';
import type { SourceForm } from '@/domain/nutrition/sourceForm';
import { space } from '@/theme/tokens';

import { SourceFields } from './SourceFields';
import { useSourceEntry } from '../hooks/useSourceEntry';

interface SourceEditorProps {
  source: SourceForm;
  name: string;
  autoFocus: boolean;
  onRemove: () => void;
}

/** The body of an expanded source: its fields, what they amount to, and Remove. */
export function SourceEditor({
  source,
  name,
  autoFocus,
  onRemove,
}: SourceEditorProps): ReactElement {
  const { entryText, errors } = useSourceEntry(source);

  return (
    <FadeInView style={styles.editor}>
      <SourceFields source={source} errors={errors} autoFocus={autoFocus} />
      <View style={styles.footer}>
        <AppText variant="caption" color="onSurfaceVariant" style={styles.entry}>
          {entryText}
        </AppText>
        <ActionButton
          label="Remove"
          accessibilityLabel={`Remove ${name}`}
          icon={Trash}
          tone="plain"
          shape="pill"
          onPress={onRemove}
        />
      </View>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  editor: { gap: 6, paddingHorizontal: space.lg, paddingBottom: 6 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  entry: { flex: 1 },
});
