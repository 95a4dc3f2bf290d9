import Import from 'lucide-react-native/icons/import';
import { nanoid } from 'nanoid/non-secure';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SOURCE_ICONS } from '@/components/clinical/sourceIcons';
import { AppText } from '@/components/ui/AppText';
import { PressableListRow } from '@/components/ui/PressableListRow';
import type { GirResult } from '@/domain/gir/girResult';
import { MAX_SOURCE_COUNT } from '@/domain/limits';
import { convertGirToSources } from '@/domain/nutrition/girSources';
import {
  createSource,
  FEED_SOURCE_TYPES,
  IV_SOURCE_TYPES,
  type SourceForm,
} from '@/domain/nutrition/sourceForm';
import { formatInfusion } from '@/format/figures';
import { formatCount } from '@/format/lists';
import { SOURCE_TYPE_NAMES } from '@/format/rowNames';
import { useGirOutcome } from '@/hooks/useGirOutcome';
import { useAppSelector } from '@/store/StoreContext';
import { space } from '@/theme/tokens';

import { describeSourceType } from '../nutritionText';

const SECTIONS = [
  { title: 'Intravenous', types: IV_SOURCE_TYPES },
  { title: 'Feeds', types: FEED_SOURCE_TYPES },
];

interface SourceMenuProps {
  onSelect: (sources: readonly SourceForm[]) => void;
}

function describeGirInfusion({ concentrationPct, rateMlH, input }: GirResult): string {
  const mainBag = formatInfusion(concentrationPct, rateMlH);
  const otherFluidCount = input.otherFluids.length;
  return otherFluidCount > 0
    ? `${mainBag} and ${formatCount(otherFluidCount, 'other fluid')}`
    : mainBag;
}

function GirMenuItem({ onSelect }: SourceMenuProps): ReactElement | null {
  const result = useGirOutcome().value;
  const sources = useAppSelector((state) => state.nutrition.sources);
  if (!result) return null;

  const exceedsLimit = sources.length + 1 + result.input.otherFluids.length > MAX_SOURCE_COUNT;
  const hasIvGlucose = sources.some((source) => source.type === 'ivGlucose');
  const duplicateNote = hasIvGlucose ? ', on top of the IV glucose already listed' : '';
  return (
    <PressableListRow
      icon={Import}
      title="From GIR screen"
      subtitle={
        exceedsLimit
          ? `This would pass the limit of ${MAX_SOURCE_COUNT} sources`
          : `${describeGirInfusion(result)}${duplicateNote}`
      }
      disabled={exceedsLimit}
      onPress={() => onSelect(convertGirToSources(result, nanoid))}
    />
  );
}

/** Every source type, and the GIR screen's infusion when it has a result. */
export function SourceMenu({ onSelect }: SourceMenuProps): ReactElement {
  const settings = useAppSelector((state) => state.settings);

  return (
    <>
      <GirMenuItem onSelect={onSelect} />
      {SECTIONS.map(({ title, types }) => (
        <View key={title}>
          <AppText
            role="heading"
            variant="overline"
            color="onSurfaceVariant"
            style={styles.heading}
          >
            {title}
          </AppText>
          {types.map((type) => (
            <PressableListRow
              key={type}
              {...SOURCE_ICONS[type]}
              title={SOURCE_TYPE_NAMES[type]}
              subtitle={describeSourceType(type, settings)}
              onPress={() => onSelect([createSource(nanoid(), type)])}
            />
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: 2 },
});
