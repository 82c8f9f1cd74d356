import { type ReactElement, type ReactNode, useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet';
import { Sheet } from './Sheet';

interface DiscardSheetProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardSheet({
  onDiscard,
  onClose,
}: DiscardSheetProps): ReactElement {
  return (
    <ConfirmSheet
      title="Discard changes?"
      message="What you typed hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

interface FormSheetProps {
  title: string;
  subtitle?: string;
  hasChanges: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that asks before it is dismissed with unsaved changes. The caller holds the form's state. */
export function FormSheet({
  hasChanges,
  onClose,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return isConfirming ? (
    <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirming(false)} />
  ) : (
    <Sheet
      {...sheetProps}
      onClose={hasChanges ? () => setIsConfirming(true) : onClose}
    />
  );
}
