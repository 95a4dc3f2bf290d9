import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { IconText } from './IconText';

/** The drag distance at which a release removes the row. A shorter drag springs back. */
const REMOVAL_THRESHOLD = 120;
/** The horizontal distance that starts a swipe, above the distance that starts a scroll. */
const ACTIVATION_OFFSET = 20;

interface SwipeToRemoveProps {
  onRemove: () => void;
  children: ReactNode;
}

/** Calls onRemove when its content is swiped to the left. */
export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps): ReactElement {
  const palette = usePalette();

  return (
    <ReanimatedSwipeable
      rightThreshold={REMOVAL_THRESHOLD}
      dragOffsetFromLeftEdge={ACTIVATION_OFFSET}
      dragOffsetFromRightEdge={ACTIVATION_OFFSET}
      overshootRight={false}
      onSwipeableOpen={onRemove}
      childrenContainerStyle={{ backgroundColor: palette.surface }}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, { backgroundColor: palette.dangerFill }]}>
          <IconText icon={Trash} variant="bodyStrong" color="onDangerFill">
            Remove
          </IconText>
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
  },
});
