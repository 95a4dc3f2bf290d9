import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/theme/tokens';
import { useLayout } from '@/theme/useLayout';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value> {
  accessibilityLabel: string;
  chipRole: 'radio' | 'checkbox';
  options: readonly Value[];
  selectedOptions: readonly Value[];
  formatLabel: (option: Value) => string;
  onPress: (option: Value) => void;
}

/** A row of chips. A selected chip has a tick as well as a colour. */
export function ChipGroup<Value extends string | number>({
  accessibilityLabel,
  chipRole,
  options,
  selectedOptions,
  formatLabel,
  onPress,
}: ChipGroupProps<Value>): ReactElement {
  const palette = usePalette();
  const { isNarrow, isVeryNarrow } = useLayout();
  const selectedStyle = { backgroundColor: palette.accentContainer, borderColor: palette.accent };

  return (
    <View
      role={chipRole === 'radio' ? 'radiogroup' : 'group'}
      aria-label={accessibilityLabel}
      style={[styles.group, { gap: isNarrow ? space.xs : space.sm }]}
    >
      {options.map((option) => {
        const isSelected = selectedOptions.includes(option);
        return (
          <Touchable
            key={option}
            role={chipRole}
            aria-label={formatLabel(option)}
            aria-checked={isSelected}
            accessibilityHint={accessibilityLabel}
            onPress={() => onPress(option)}
            style={[
              styles.chip,
              isVeryNarrow ? styles.contentWidth : styles.equalWidth,
              isSelected ? selectedStyle : { borderColor: palette.outline },
            ]}
          >
            {isSelected && <Icon icon={Check} color="accent" size={isNarrow ? 12 : 15} />}
            <AppText
              variant={isNarrow ? 'badge' : 'bodyStrong'}
              color={isSelected ? 'accent' : 'onSurface'}
            >
              {formatLabel(option)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  equalWidth: { width: 0 },
  contentWidth: { minWidth: '45%', paddingHorizontal: space.sm },
});
