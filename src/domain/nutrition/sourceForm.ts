import { PRESET_FEED_TYPES, type FeedValues, type PresetFeedType } from '../settings';
import { VOLUME_UNITS, type VolumeEntry } from '../volume';

export const IV_SOURCE_TYPES = ['ivGlucose', 'amino', 'lipid', 'pn', 'drug'] as const;
export const FEED_SOURCE_TYPES = [...PRESET_FEED_TYPES, 'fortified'] as const;
export type SourceType = (typeof IV_SOURCE_TYPES)[number] | (typeof FEED_SOURCE_TYPES)[number];

/** The unit in which a source's volume is typed. */
type EntryMode = VolumeEntry['unit'];
export const FEED_ENTRY_MODES = ['mL/feed', 'mL/kg/day', 'mL/day'] as const;

/** The composition fields of each source type. A type with none takes its values from settings. */
type CompositionForm =
  | { type: 'ivGlucose' | 'drug'; glucosePct: string }
  | { type: 'pn'; glucosePct: string; aminoGPer100: string }
  | ({ type: 'fortified' } & FeedValues)
  | { type: 'amino' | 'lipid' | PresetFeedType };

/** One row of the Nutrition screen as typed. */
export type SourceForm = CompositionForm & {
  id: string;
  label: string;
  entryMode: EntryMode;
  amount: string;
  intervalH: string;
};

export interface NutritionForm {
  sources: readonly SourceForm[];
}

export const EMPTY_NUTRITION_FORM: NutritionForm = { sources: [] };

export function isFeedType(type: SourceType): boolean {
  return FEED_SOURCE_TYPES.some((feedType) => feedType === type);
}

export function listEntryModes(type: SourceType): readonly EntryMode[] {
  return isFeedType(type) ? FEED_ENTRY_MODES : VOLUME_UNITS;
}

export function createSource(id: string, type: SourceType): SourceForm {
  const entryMode = isFeedType(type) ? 'mL/feed' : 'mL/kg/day';
  const common = { id, label: '', entryMode, amount: '', intervalH: '' } as const;
  switch (type) {
    case 'ivGlucose':
      return { ...common, type, glucosePct: '' };
    case 'drug':
      return { ...common, type, entryMode: 'mL/h', glucosePct: '0' };
    case 'pn':
      return { ...common, type, glucosePct: '', aminoGPer100: '' };
    case 'fortified':
      return { ...common, type, kcalPer100: '', carbPer100: '', proteinPer100: '', fatPer100: '' };
    default:
      return { ...common, type };
  }
}
