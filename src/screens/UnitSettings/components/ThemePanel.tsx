import Moon from 'lucide-react-native/icons/moon';
import Palette from 'lucide-react-native/icons/palette';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';

import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl';
import { TitledPanel } from '@/components/ui/TitledPanel';
import type { ThemePreference } from '@/domain/settings';
import { useActions, useAppSelector } from '@/store/StoreContext';

const THEME_SEGMENTS: Segment<ThemePreference>[] = [
  { value: 'system', label: 'System', icon: Smartphone },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
];

/** Selects the light theme, the dark theme or the system's. */
export function ThemePanel(): ReactElement {
  const selectedTheme = useAppSelector((state) => state.settings.theme);
  const { updateSettings } = useActions();

  return (
    <TitledPanel title="Theme" icon={Palette} isPadded>
      <SegmentedControl
        accessibilityLabel="Theme"
        segments={THEME_SEGMENTS}
        value={selectedTheme}
        onChange={(theme) => updateSettings({ theme })}
      />
    </TitledPanel>
  );
}
