import type { GirForm, OtherFluidForm } from '@/domain/gir/girForm';
import type { MixerForm } from '@/domain/mixer/mixerForm';
import type { SourceForm } from '@/domain/nutrition/sourceForm';

import type { StateStore } from '../appState';
import { createRowActions, type RowActions } from './rowActions';

export interface CalculatorActions {
  updateGir: (changes: Partial<GirForm>) => void;
  updateMixer: (changes: Partial<MixerForm>) => void;
  otherFluids: RowActions<OtherFluidForm>;
  sources: RowActions<SourceForm>;
}

export function createCalculatorActions(store: StateStore): CalculatorActions {
  const updateGir = (changes: Partial<GirForm>): void => {
    store.setState(({ gir }) => ({ gir: { ...gir, ...changes } }));
  };

  return {
    updateGir,
    updateMixer: (changes) => store.setState(({ mixer }) => ({ mixer: { ...mixer, ...changes } })),
    otherFluids: createRowActions(
      store,
      (state) => state.gir.otherFluids,
      (otherFluids) => updateGir({ otherFluids }),
    ),
    sources: createRowActions(
      store,
      (state) => state.nutrition.sources,
      (sources) => store.setState({ nutrition: { sources } }),
    ),
  };
}
