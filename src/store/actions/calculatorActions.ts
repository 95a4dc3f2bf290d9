import type { GirForm, OtherFluidForm } from '@/domain/gir/girForm';
import { selectAdditive, type MixerForm } from '@/domain/mixer/mixerForm';
import type { SourceForm } from '@/domain/nutrition/sourceForm';

import type { StateStore } from '../appState';
import { createRowActions, type RowActions } from './rowActions';

export interface CalculatorActions {
  updateGir: (changes: Partial<GirForm>) => void;
  updateMixer: (changes: Partial<MixerForm>) => void;
  otherFluids: RowActions<OtherFluidForm>;
  sources: RowActions<SourceForm>;
  /** The first other fluid reveals the allowance switch, in its off position. */
  addOtherFluid: (fluid: OtherFluidForm) => void;
  /** Clears an additive pick that is no longer offered, so that it cannot reselect itself. */
  discardUnavailableAdditive: () => void;
}

export function createCalculatorActions(store: StateStore): CalculatorActions {
  const updateGir = (changes: Partial<GirForm>): void => {
    store.setState(({ gir }) => ({ gir: { ...gir, ...changes } }));
  };
  const updateMixer = (changes: Partial<MixerForm>): void => {
    store.setState(({ mixer }) => ({ mixer: { ...mixer, ...changes } }));
  };
  const otherFluids = createRowActions(
    store,
    (state) => state.gir.otherFluids,
    (rows) => updateGir({ otherFluids: rows }),
  );
  const sources = createRowActions(
    store,
    (state) => state.nutrition.sources,
    (rows) => store.setState({ nutrition: { sources: rows } }),
  );

  return {
    updateGir,
    updateMixer,
    otherFluids,
    sources,

    addOtherFluid: (fluid) => {
      if (store.getState().gir.otherFluids.length === 0) {
        updateGir({ volumeIncludesOtherFluids: false });
      }
      otherFluids.appendRows([fluid]);
    },

    discardUnavailableAdditive: () => {
      const { mixer, settings } = store.getState();
      const { options } = selectAdditive(mixer, settings.stockBags);
      if (mixer.pickedAdditivePct !== null && !options.includes(mixer.pickedAdditivePct)) {
        updateMixer({ pickedAdditivePct: null });
      }
    },
  };
}
