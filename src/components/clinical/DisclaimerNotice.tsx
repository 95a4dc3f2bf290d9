import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { Notice } from '../ui/Notice';

/** The full disclaimer, for Settings and the Formulas page. */
export function DisclaimerNotice(): ReactElement {
  return (
    <Notice
      tone="neutral"
      icon={ShieldCheck}
      title="Disclaimer"
      detail="Cotside supports, but does not replace, clinical decisions. Check results against local guidelines. It is not clinically validated or a certified medical device."
    />
  );
}
