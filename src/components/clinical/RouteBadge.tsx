import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Route } from '@/domain/glucose';
import { ROUTE_LABELS } from '@/format/routeMessages';
import { radius } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { SEVERITY_ICONS } from './severityIcons';
import { IconText } from '../ui/IconText';

const ROUTE_APPEARANCES = {
  peripheral: { icon: CircleCheck, background: 'positiveFill', content: 'onPositiveFill' },
  central: { icon: SEVERITY_ICONS.caution, background: 'cautionFill', content: 'onCautionFill' },
} as const;

interface RouteBadgeProps {
  route: Route;
}

/** The pill that says whether a peripheral line is enough. */
export function RouteBadge({ route }: RouteBadgeProps): ReactElement {
  const palette = usePalette();
  const { icon, background, content } = ROUTE_APPEARANCES[route];

  return (
    <View style={[styles.badge, { backgroundColor: palette[background] }]}>
      <IconText icon={icon} variant="badge" color={content}>
        {ROUTE_LABELS[route]}
      </IconText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 7, borderRadius: radius.sheet },
});
