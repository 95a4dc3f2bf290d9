import type { ReactElement } from 'react';

import { NumberField } from '@/components/ui/field/NumberField';
import { NumberFieldPair } from '@/components/ui/field/NumberFieldPair';
import type { NumberInputProps } from '@/components/ui/field/NumberInput';
import type { FieldErrors } from '@/domain/fieldError';
import type { SourceForm } from '@/domain/nutrition/sourceForm';
import { describeFieldError } from '@/format/fieldMessages';
import { QUANTITY_LABELS } from '@/format/ranges';
import { useActions } from '@/store/StoreContext';

const { pnAminoGPer100, kcalPer100, carbPer100, proteinPer100, fatPer100 } = QUANTITY_LABELS;

const FIELD_LABELS = {
  glucosePct: { name: 'Glucose', unit: '%' },
  aminoGPer100: pnAminoGPer100,
  kcalPer100,
  carbPer100,
  proteinPer100: { ...proteinPer100, name: `${proteinPer100.name} (optional)` },
  fatPer100: { ...fatPer100, name: `${fatPer100.name} (optional)` },
} as const;

interface CompositionFieldsProps {
  source: SourceForm;
  errors: FieldErrors | undefined;
}

/** The fields that state what 100 mL of a source holds, unless Settings state it. */
export function CompositionFields({ source, errors }: CompositionFieldsProps): ReactElement | null {
  const { replaceRow } = useActions().sources;

  function buildField(fieldName: keyof typeof FIELD_LABELS, text: string): NumberInputProps {
    return {
      label: FIELD_LABELS[fieldName].name,
      unit: FIELD_LABELS[fieldName].unit,
      text,
      error: describeFieldError(errors?.[fieldName]),
      onChangeText: (nextText) => replaceRow({ ...source, [fieldName]: nextText }),
    };
  }

  switch (source.type) {
    case 'ivGlucose':
    case 'drug':
      return <NumberField {...buildField('glucosePct', source.glucosePct)} />;
    case 'pn':
      return (
        <NumberFieldPair
          first={buildField('glucosePct', source.glucosePct)}
          second={buildField('aminoGPer100', source.aminoGPer100)}
        />
      );
    case 'fortified':
      return (
        <>
          <NumberFieldPair
            first={buildField('kcalPer100', source.kcalPer100)}
            second={buildField('carbPer100', source.carbPer100)}
          />
          <NumberFieldPair
            first={buildField('proteinPer100', source.proteinPer100)}
            second={buildField('fatPer100', source.fatPer100)}
          />
        </>
      );
    default:
      return null;
  }
}
