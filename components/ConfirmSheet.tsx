import type { ReactElement } from 'react';
import { Column, Text } from '../theme/primitives';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text $color="textSecondary">{message}</Text>
      <Column $gap={8}>
        <Button
          variant="destructive"
          label={confirmLabel}
          onPress={onConfirm}
        />
        <Button variant="secondary" label={cancelLabel} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
