import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/theme/palette';
import { radius, space } from '@/theme/tokens';
import { useLayout } from '@/theme/useLayout';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const APPEARANCE_COLORS = {
  filled: {
    track: 'surface',
    trackOutline: 'outline',
    selection: 'accent',
    onSelection: 'onAccent',
  },
  outlined: {
    track: 'surfaceVariant',
    trackOutline: 'surfaceVariant',
    selection: 'surface',
    onSelection: 'accent',
  },
} satisfies Record<string, Record<string, ColorRole>>;

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  segments: readonly Segment<Value>[];
  value: Value;
  appearance?: keyof typeof APPEARANCE_COLORS;
  onChange: (value: Value) => void;
}

/** A radio group drawn as one track, stacked when its labels do not fit in a row. */
export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  segments,
  value,
  appearance = 'filled',
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const palette = usePalette();
  const { isNarrow, isVeryNarrow } = useLayout();
  const colors = APPEARANCE_COLORS[appearance];
  const trackStyle = {
    backgroundColor: palette[colors.track],
    borderColor: palette[colors.trackOutline],
  };
  const selectionStyle = {
    backgroundColor: palette[colors.selection],
    borderColor: palette.accent,
  };

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, !isVeryNarrow && styles.row, trackStyle]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? colors.onSelection : 'onSurfaceVariant';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={[styles.target, !isVeryNarrow && styles.cell]}
          >
            <View style={[styles.segment, isSelected && selectionStyle]}>
              {segment.icon && <Icon icon={segment.icon} color={color} size={15} />}
              <AppText variant={isNarrow ? 'badge' : 'control'} color={color} style={styles.label}>
                {segment.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderWidth: 1, borderRadius: radius.button },
  row: { flexDirection: 'row' },
  cell: { flexGrow: 1, width: 0 },
  target: { padding: 2 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.button - 3,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
