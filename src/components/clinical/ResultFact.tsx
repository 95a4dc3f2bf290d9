import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { IconText } from '../ui/IconText';

interface ResultFactProps {
  icon: LucideIcon;
  text: string;
  isProminent?: boolean;
}

/** One item in the footer of a result card. */
export function ResultFact({ icon, text, isProminent }: ResultFactProps): ReactElement {
  return (
    <IconText icon={icon} variant={isProminent ? 'fact' : 'bodyMedium'} color="onHero">
      {text}
    </IconText>
  );
}
