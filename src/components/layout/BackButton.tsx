import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';

import { IconButton } from '../ui/IconButton';

interface BackButtonProps {
  onPress: () => void;
}

/** The round button in the header of a screen that opens above the tabs. */
export function BackButton({ onPress }: BackButtonProps): ReactElement {
  return <IconButton accessibilityLabel="Back" icon={ChevronLeft} onPress={onPress} />;
}
