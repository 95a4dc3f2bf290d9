import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';

import { formatSummary, type Summary } from '@/format/summary';
import { useServices } from '@/services/ServicesContext';
import { useActions } from '@/store/StoreContext';

import { ActionButton } from '../ui/ActionButton';

interface CopySummaryButtonProps {
  /** Undefined while there is no result, which disables the button. */
  buildSummary: (() => Summary) | undefined;
  tone?: 'primary' | 'tonal';
}

/** Writes a calculation's summary to the clipboard, and reports the outcome in a toast. */
export function CopySummaryButton({ buildSummary, tone }: CopySummaryButtonProps): ReactElement {
  const { clipboard } = useServices();
  const { showToast } = useActions();

  async function copySummary(): Promise<void> {
    if (!buildSummary) return;

    const text = formatSummary(buildSummary(), Date.now());
    const isCopied = await clipboard.writeText(text).catch(() => false);
    showToast(isCopied ? { text: 'Copied' } : { text: 'Could not copy', isFailure: true });
  }

  return (
    <ActionButton
      label="Copy summary"
      icon={Copy}
      tone={tone}
      disabled={!buildSummary}
      onPress={() => void copySummary()}
    />
  );
}
