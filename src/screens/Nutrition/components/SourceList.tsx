import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SOURCE_ICONS } from '@/components/clinical/sourceIcons';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { IconBox } from '@/components/ui/IconBox';
import { MessagePanel } from '@/components/ui/MessagePanel';
import { Panel } from '@/components/ui/Panel';
import { MAX_SOURCE_COUNT } from '@/domain/limits';
import type { SourceForm } from '@/domain/nutrition/sourceForm';
import { addSourceNames } from '@/format/rowNames';
import { useActions, useAppSelector } from '@/store/StoreContext';

import { AddSourceSheet } from './AddSourceSheet';
import { SourceRow, type ExpandedRow } from './SourceRow';

const EMPTY_STATE_TYPES = ['ivGlucose', 'amino', 'lipid', 'breastMilk'] as const;

/** The sources, of which one at a time is expanded, and the button that adds another. */
export function SourceList(): ReactElement {
  const sources = useAppSelector((state) => state.nutrition.sources);
  const settings = useAppSelector((state) => state.settings);
  const { appendRows } = useActions().sources;
  const [expandedRow, setExpandedRow] = useState<ExpandedRow | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const isEmpty = sources.length === 0;
  const isFull = sources.length >= MAX_SOURCE_COUNT;
  const rows = addSourceNames(
    sources.map((form) => ({ form })),
    settings,
  );
  const addButton = (
    <ActionButton
      label="Add source"
      icon={Plus}
      tone={isEmpty ? 'primary' : 'tonal'}
      disabled={isFull}
      onPress={() => setIsSheetVisible(true)}
    />
  );

  function addSources(newSources: readonly SourceForm[]): void {
    const blankSource = newSources.find((source) => source.amount === '');
    setExpandedRow(blankSource ? { id: blankSource.id, autoFocus: true } : null);
    appendRows(newSources);
  }

  return (
    <>
      {isEmpty ? (
        <MessagePanel
          illustration={EMPTY_STATE_TYPES.map((type) => (
            <IconBox
              key={type}
              icon={SOURCE_ICONS[type].icon}
              color={SOURCE_ICONS[type].iconColor}
              size={50}
            />
          ))}
          title="Add a source to start totals"
          message="Combine IV fluids and feeds to see energy, fluids and GIR for the day."
        >
          {addButton}
        </MessagePanel>
      ) : (
        <>
          <Panel>
            {rows.map(({ form, name }, index) => (
              <SourceRow
                key={form.id}
                source={form}
                name={name}
                isFirst={index === 0}
                expansion={expandedRow?.id === form.id ? expandedRow : null}
                onExpand={setExpandedRow}
              />
            ))}
          </Panel>
          {addButton}
        </>
      )}
      {isFull && (
        <AppText variant="caption" color="onSurfaceVariant" style={styles.limitNote}>
          {`The limit is ${MAX_SOURCE_COUNT} sources. Remove one to add another.`}
        </AppText>
      )}
      <AddSourceSheet
        isVisible={isSheetVisible}
        onRequestClose={() => setIsSheetVisible(false)}
        onAdd={addSources}
      />
    </>
  );
}

const styles = StyleSheet.create({
  limitNote: { textAlign: 'center' },
});
