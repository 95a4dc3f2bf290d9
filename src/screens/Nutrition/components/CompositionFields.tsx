import type { ReactElement } from 'react';

import { NumberField } from '@/components/ui/field/NumberField';
import { NumberFieldPair } from '@/components/ui/field/NumberFieldPair';
import type { NumberInputProps } from '@/components/ui/field/NumberInput';
import type { FieldErrors } from '@/domain/fieldError';
import type { SourceForm } from '@/domain/nutrition/sourceForm';
import { describeFieldError } from '@/format/fieldMessages';
import { useActions } from '@/store/StoreContext';

const FIELD_LABELS = {
  glucosePct: { label: 'Glucose', unit: '%' },
  aminoGPer100: { label: 'Amino acids', unit: 'g/100 mL' },
  kcalPer100: { label: 'Energy', unit: 'kcal/100 mL' },
  carbPer100: { label: 'Carbohydrate', unit: 'g/100 mL' },
  proteinPer100: { label: 'Protein (optional)', unit: 'g/100 mL' },
  fatPer100: { label: 'Fat (optional)', unit: 'g/100 mL' },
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
      ...FIELD_LABELS[fieldName],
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
