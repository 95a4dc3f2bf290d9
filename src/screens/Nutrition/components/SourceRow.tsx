import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SOURCE_ICONS } from '@/components/clinical/sourceIcons';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { DisclosureRow } from '@/components/ui/DisclosureRow';
import { FadeInView } from '@/components/ui/FadeInView';
import { Separator } from '@/components/ui/Separator';
import { SwipeToRemove } from '@/components/ui/SwipeToRemove';
import { parseSource } from '@/domain/nutrition/source';
import type { SourceForm } from '@/domain/nutrition/sourceForm';
import { formatFieldsPrompt } from '@/format/prompts';
import { useWeightKg } from '@/hooks/useWeightKg';
import { useActions, useAppSelector } from '@/store/StoreContext';
import { space } from '@/theme/tokens';

import { describeSourceType, formatSourceEntry } from '../nutritionText';
import { SourceFields } from './SourceFields';

export interface ExpandedRow {
  id: string;
  autoFocus: boolean;
}

interface SourceRowProps {
  source: SourceForm;
  name: string;
  isFirst: boolean;
  /** Null while this row is collapsed. */
  expansion: ExpandedRow | null;
  onExpand: (row: ExpandedRow | null) => void;
}

/** One source: a heading that can be swiped away, and its fields while it is expanded. */
export const SourceRow = memo(function SourceRow({
  source,
  name,
  isFirst,
  expansion,
  onExpand,
}: SourceRowProps): ReactElement {
  const settings = useAppSelector((state) => state.settings);
  const { removeRow } = useActions().sources;
  const weightKg = useWeightKg();

  const { id, type } = source;
  const parsed = parseSource(source, weightKg, settings);
  const entry = parsed.ok
    ? formatSourceEntry(parsed.value, weightKg)
    : `Incomplete. ${formatFieldsPrompt(parsed.error)}`;
  const removeSource = (): void => removeRow(id, name);

  return (
    <FadeInView>
      {!isFirst && <Separator />}
      <SwipeToRemove onRemove={removeSource}>
        {/* An expanded heading keeps its height during typing, so the fields under it never move. */}
        <DisclosureRow
          {...SOURCE_ICONS[type]}
          title={name}
          titleLineCount={expansion ? 1 : undefined}
          subtitle={expansion ? describeSourceType(type, settings) : entry}
          subtitleColor={expansion || parsed.ok ? 'onSurfaceVariant' : 'caution'}
          isExpanded={expansion !== null}
          onPress={() => onExpand(expansion ? null : { id, autoFocus: false })}
        />
      </SwipeToRemove>
      {expansion && (
        <FadeInView style={styles.editor}>
          <SourceFields source={source} errors={parsed.error} autoFocus={expansion.autoFocus} />
          <View style={styles.footer}>
            <AppText variant="caption" color="onSurfaceVariant" style={styles.entry}>
              {entry}
            </AppText>
            <ActionButton
              label="Remove"
              accessibilityLabel={`Remove ${name}`}
              icon={Trash}
              tone="plain"
              shape="pill"
              onPress={removeSource}
            />
          </View>
        </FadeInView>
      )}
    </FadeInView>
  );
});

const styles = StyleSheet.create({
  editor: { gap: 6, paddingHorizontal: space.lg, paddingBottom: 6 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  entry: { flex: 1 },
});
