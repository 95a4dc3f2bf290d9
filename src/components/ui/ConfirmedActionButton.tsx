import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { ActionButton } from './ActionButton';
import { ButtonPair } from './ButtonPair';
import { IconBox } from './IconBox';
import { MessagePanel } from './MessagePanel';
import { ModalFrame } from './ModalFrame';

interface ConfirmedActionButtonProps {
  label: string;
  icon: LucideIcon;
  dialogTitle: string;
  dialogMessage: string;
  confirmLabel: string;
  /** Called after the dialog has closed, so it may unmount this button. */
  onConfirm: () => void;
}

/** A button for a destructive action, which runs only after a dialog confirms it. */
export function ConfirmedActionButton({
  label,
  icon,
  dialogTitle,
  dialogMessage,
  confirmLabel,
  onConfirm,
}: ConfirmedActionButtonProps): ReactElement {
  const [dialogState, setDialogState] = useState<'closed' | 'open' | 'confirmed'>('closed');
  const closeDialog = (): void => setDialogState('closed');

  return (
    <>
      <ActionButton label={label} icon={icon} onPress={() => setDialogState('open')} />
      <ModalFrame
        accessibilityLabel={dialogTitle}
        placement="center"
        isVisible={dialogState === 'open'}
        onRequestClose={closeDialog}
        onHidden={dialogState === 'confirmed' ? onConfirm : undefined}
      >
        <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
          <MessagePanel
            illustration={<IconBox icon={icon} color="danger" size={56} />}
            title={dialogTitle}
            message={dialogMessage}
          >
            <ButtonPair>
              <ActionButton label="Cancel" onPress={closeDialog} />
              <ActionButton
                label={confirmLabel}
                tone="danger"
                onPress={() => setDialogState('confirmed')}
              />
            </ButtonPair>
          </MessagePanel>
        </ScrollView>
      </ModalFrame>
    </>
  );
}
