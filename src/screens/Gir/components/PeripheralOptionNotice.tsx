import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { PeripheralOption } from '@/domain/gir/peripheralOption';
import { formatPct, formatQuantity } from '@/format/figures';

interface PeripheralOptionNoticeProps {
  option: PeripheralOption;
}

/** States the rate at which the strongest peripheral bag gives the same GIR. */
export function PeripheralOptionNotice({ option }: PeripheralOptionNoticeProps): ReactElement {
  const infusion = `${formatPct(option.concentrationPct)} glucose at ${formatQuantity(option.rateMlH, 'mL/h')}`;
  const bagVolume = formatQuantity(option.volumeMlKgDay, 'mL/kg/day');
  const totalVolume = formatQuantity(option.totalFluidsMlKgDay, 'mL/kg/day');
  const bagVolumeNote = bagVolume === totalVolume ? '' : ` (${bagVolume})`;

  return (
    <Notice
      tone="neutral"
      icon={Lightbulb}
      title="Same GIR by peripheral line"
      detail={`${infusion}${bagVolumeNote}. IV fluids rise to ${totalVolume}, feeds not counted.`}
    />
  );
}
