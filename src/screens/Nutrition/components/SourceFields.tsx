import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowNameField } from '@/components/clinical/RowNameField';
import { VolumeUnitPicker } from '@/components/clinical/VolumeUnitPicker';
import { NumberField } from '@/components/ui/field/NumberField';
import { NumberFieldPair } from '@/components/ui/field/NumberFieldPair';
import type { FieldErrors } from '@/domain/fieldError';
import { listEntryModes, type SourceForm } from '@/domain/nutrition/sourceForm';
import { describeFieldError } from '@/format/fieldMessages';
import { SOURCE_TYPE_NAMES } from '@/format/rowNames';
import { useActions } from '@/store/StoreContext';

import { CompositionFields } from './CompositionFields';

interface SourceFieldsProps {
  source: SourceForm;
  errors: FieldErrors | undefined;
  autoFocus: boolean;
}

/** The name, volume and composition fields of one source. */
export function SourceFields({ source, errors, autoFocus }: SourceFieldsProps): ReactElement {
  const { replaceRow } = useActions().sources;
  const hasNameField = source.type === 'drug' || source.type === 'fortified';
  const volumeField = {
    text: source.amount,
    error: describeFieldError(errors?.volume),
    autoFocus: autoFocus && !hasNameField,
    onChangeText: (amount: string) => replaceRow({ ...source, amount }),
  };

  return (
    <View style={styles.fields}>
      {hasNameField && (
        <RowNameField
          defaultName={SOURCE_TYPE_NAMES[source.type]}
          text={source.label}
          autoFocus={autoFocus}
          onChangeText={(label) => replaceRow({ ...source, label })}
        />
      )}
      {source.entryMode === 'mL/feed' ? (
        <NumberFieldPair
          first={{ ...volumeField, label: 'Volume per feed', unit: 'mL' }}
          second={{
            label: 'Feed interval',
            unit: 'hours',
            text: source.intervalH,
            error: describeFieldError(errors?.intervalH),
            onChangeText: (intervalH) => replaceRow({ ...source, intervalH }),
          }}
        />
      ) : (
        <NumberField {...volumeField} label="Volume" unit={source.entryMode} />
      )}
      <VolumeUnitPicker
        units={listEntryModes(source.type)}
        value={source.entryMode}
        onChange={(entryMode) => replaceRow({ ...source, entryMode })}
      />
      <CompositionFields source={source} errors={errors} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 10 },
});
