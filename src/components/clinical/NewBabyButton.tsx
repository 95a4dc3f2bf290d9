import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasEntries } from '@/store/appState';
import { useActions, useAppSelector } from '@/store/StoreContext';

import { ActionButton } from '../ui/ActionButton';

/** Clears every entry. It keeps its space while hidden, so the first keystroke moves nothing. */
export function NewBabyButton(): ReactElement {
  const isHidden = !useAppSelector(hasEntries);
  const { startNewBaby } = useActions();

  return (
    <View aria-hidden={isHidden} style={isHidden && styles.hidden}>
      <ActionButton
        label="New baby"
        icon={RotateCcw}
        shape="pill"
        disabled={isHidden}
        onPress={startNewBaby}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
