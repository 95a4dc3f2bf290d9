import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { formatList } from '@/format/lists';
import type { SliceName } from '@/store/appState';
import { useActions, useAppSelector } from '@/store/StoreContext';

import { Notice } from '../ui/Notice';
import { useAnnouncement } from '../ui/useAnnouncement';

const TITLE = 'Defaults loaded';

const SLICE_NOUNS: Record<SliceName, string> = {
  settings: 'settings',
  patient: 'weight',
  gir: 'GIR entries',
  mixer: 'Mixer entries',
  nutrition: 'Nutrition sources',
};

function describeUnreadableSlices(sliceNames: readonly SliceName[]): string {
  const nouns = formatList(sliceNames.map((name) => SLICE_NOUNS[name]));
  const nextStep = sliceNames.includes('settings')
    ? 'Check the peripheral limit and stock bags in Settings.'
    : 'Enter the figures again.';
  return `Your saved ${nouns} could not be read. ${nextStep}`;
}

/** Names the saved data that could not be read at launch, until it is dismissed. */
export function StorageBanner(): ReactElement | null {
  const unreadableSlices = useAppSelector((state) => state.unreadableSlices);
  const { dismissStorageBanner } = useActions();
  const detail =
    unreadableSlices.length > 0 ? describeUnreadableSlices(unreadableSlices) : undefined;
  useAnnouncement(detail && `${TITLE}. ${detail}`);
  if (!detail) return null;

  return (
    <Notice
      tone="caution"
      icon={TriangleAlert}
      title={TITLE}
      detail={detail}
      onDismiss={dismissStorageBanner}
    />
  );
}
