import { hasPicks, restrictPicksToStock } from '@/domain/mixer/mixerForm';
import {
  DEFAULT_SETTINGS,
  toggleStockBag,
  type FeedValues,
  type PresetFeedType,
  type StockBagPct,
  type UnitSettings,
} from '@/domain/settings';

import type { StateStore } from '../appState';

export interface SettingsActions {
  updateSettings: (changes: Partial<Omit<UnitSettings, 'stockBags' | 'feeds'>>) => void;
  updateFeed: (feedType: PresetFeedType, changes: Partial<FeedValues>) => void;
  toggleStockBag: (bagPct: StockBagPct) => void;
  restoreDefaultSettings: () => void;
}

export function createSettingsActions({ getState, setState }: StateStore): SettingsActions {
  const updateSettings = (changes: Partial<UnitSettings>): void => {
    setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
  };

  return {
    updateSettings,

    updateFeed: (feedType, changes) => {
      const { feeds } = getState().settings;
      updateSettings({ feeds: { ...feeds, [feedType]: { ...feeds[feedType], ...changes } } });
    },

    toggleStockBag: (bagPct) => {
      const { settings, mixer } = getState();
      const stockBags = toggleStockBag(settings.stockBags, bagPct);
      setState({
        settings: { ...settings, stockBags },
        // Without a pick, mixer keeps its identity, so that autosave does not write it.
        mixer: hasPicks(mixer) ? restrictPicksToStock(mixer, stockBags) : mixer,
      });
    },

    restoreDefaultSettings: () => {
      // A copy counts as a change, so settings that were unreadable at launch are overwritten.
      setState({ settings: { ...DEFAULT_SETTINGS }, toast: { text: 'Defaults restored' } });
    },
  };
}
