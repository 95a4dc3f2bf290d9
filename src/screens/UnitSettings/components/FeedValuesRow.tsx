import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SOURCE_ICONS } from '@/components/clinical/sourceIcons';
import { AppText } from '@/components/ui/AppText';
import { DisclosureRow } from '@/components/ui/DisclosureRow';
import { FadeInView } from '@/components/ui/FadeInView';
import { NumberFieldPair } from '@/components/ui/field/NumberFieldPair';
import type { NumberInputProps } from '@/components/ui/field/NumberInput';
import type { FeedValues, PresetFeedType } from '@/domain/settings';
import { formatExactQuantity, NO_BREAK_SPACE } from '@/format/figures';
import { SOURCE_TYPE_NAMES } from '@/format/rowNames';
import { useActions, useAppSelector } from '@/store/StoreContext';
import { space } from '@/theme/tokens';

import { useSettingDraft } from '../hooks/useSettingDraft';

interface FeedValuesRowProps {
  feedType: PresetFeedType;
  isExpanded: boolean;
  onToggle: () => void;
}

function useFeedField(
  feedType: PresetFeedType,
  quantity: keyof FeedValues,
  isFieldShown: boolean,
): NumberInputProps {
  const savedText = useAppSelector((state) => state.settings.feeds[feedType][quantity]);
  const { updateFeed } = useActions();
  return useSettingDraft({
    quantity,
    savedText,
    isFieldShown,
    onSave: (text) => updateFeed(feedType, { [quantity]: text }),
  });
}

/** One feed's saved energy and carbohydrate, and its four fields while it is expanded. */
export function FeedValuesRow({
  feedType,
  isExpanded,
  onToggle,
}: FeedValuesRowProps): ReactElement {
  const { kcalPer100, carbPer100 } = useAppSelector((state) => state.settings.feeds[feedType]);
  const energy = useFeedField(feedType, 'kcalPer100', isExpanded);
  const carbohydrate = useFeedField(feedType, 'carbPer100', isExpanded);
  const protein = useFeedField(feedType, 'proteinPer100', isExpanded);
  const fat = useFeedField(feedType, 'fatPer100', isExpanded);

  // Not appendPer100Ml: with large text, "carbohydrate per 100 mL" is wider than the row.
  const savedValues = `${formatExactQuantity(kcalPer100, 'kcal')}, ${formatExactQuantity(carbPer100, 'g')} carbohydrate per 100${NO_BREAK_SPACE}mL`;
  const invalidField = [energy, carbohydrate, protein, fat].find((field) => field.error);
  const hiddenError = isExpanded ? undefined : invalidField?.error?.text;

  return (
    <>
      <DisclosureRow
        {...SOURCE_ICONS[feedType]}
        title={SOURCE_TYPE_NAMES[feedType]}
        subtitle={hiddenError ?? savedValues}
        subtitleColor={hiddenError ? 'danger' : 'onSurfaceVariant'}
        isExpanded={isExpanded}
        onPress={onToggle}
      />
      {isExpanded && (
        <FadeInView style={styles.fields}>
          <NumberFieldPair first={energy} second={carbohydrate} />
          <NumberFieldPair first={protein} second={fat} />
          {feedType !== 'breastMilk' && (
            <AppText variant="caption" color="onSurfaceVariant">
              The defaults are typical values. Check them against your product’s label.
            </AppText>
          )}
        </FadeInView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 10, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
