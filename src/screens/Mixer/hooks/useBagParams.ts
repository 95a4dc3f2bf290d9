import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { BottomTabNavigationProp } from 'expo-router/js-tabs';
import { useLayoutEffect } from 'react';

import { useActions } from '@/store/StoreContext';

type ParamValue = string | string[] | undefined;
type MixerNavigation = BottomTabNavigationProp<{ mixer: Record<string, ParamValue> }>;

/** Joins a repeated parameter with spaces, which the field then rejects. */
function convertToFieldText(value: ParamValue): string {
  return Array.isArray(value) ? value.join(' ') : (value ?? '');
}

/** Copies the route parameters of "Make this bag" into the form, as if they had been typed. */
export function useBagParams(): void {
  const { targetPct, targetVolumeMl } = useLocalSearchParams();
  const navigation = useNavigation<MixerNavigation>();
  const { updateMixer } = useActions();

  // A layout effect, so that the previous recipe is never painted.
  useLayoutEffect(() => {
    if (targetPct === undefined && targetVolumeMl === undefined) return;

    updateMixer({
      mode: 'make',
      targetPct: convertToFieldText(targetPct),
      targetVolumeMl: convertToFieldText(targetVolumeMl),
      pickedPair: null,
    });
    // A tab keeps its parameters. Clear them, so that the same values trigger this effect again.
    navigation.setParams({ targetPct: undefined, targetVolumeMl: undefined });
  }, [targetPct, targetVolumeMl, navigation, updateMixer]);
}
