import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { useActions } from '@/store/StoreContext';

/** Joins a repeated parameter with spaces, which the field then rejects. */
function convertToFieldText(value: string | string[] | undefined): string {
  return Array.isArray(value) ? value.join(' ') : (value ?? '');
}

/** Copies the route parameters of "Make this bag" into the form, as if they had been typed. */
export function useBagParams(): void {
  const { targetPct, targetVolumeMl } = useLocalSearchParams();
  const { updateMixer } = useActions();

  const applyParams = useCallback(() => {
    if (targetPct === undefined && targetVolumeMl === undefined) return;

    updateMixer({
      mode: 'make',
      targetPct: convertToFieldText(targetPct),
      targetVolumeMl: convertToFieldText(targetVolumeMl),
      pickedPair: null,
    });
    // A tab keeps its parameters. Clear them, so that the same values trigger this effect again.
    router.setParams({ targetPct: undefined, targetVolumeMl: undefined });
  }, [targetPct, targetVolumeMl, updateMixer]);

  useFocusEffect(applyParams);
}
