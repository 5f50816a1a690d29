import { useState, type ReactNode } from 'react';
import { Button } from './Button';
import { ConfirmationSheet, type Confirmation } from './ConfirmationSheet';

interface ConfirmButtonProps extends Confirmation {
  label: string;
  variant?: 'secondary' | 'destructive';
  isDisabled?: boolean;
}

/** A button for a destructive action, which asks first. */
export function ConfirmButton({
  label,
  variant = 'destructive',
  isDisabled,
  ...confirmation
}: ConfirmButtonProps): ReactNode {
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  return (
    <>
      <Button
        variant={variant}
        label={label}
        isDisabled={isDisabled}
        onPress={() => setIsConfirmationOpen(true)}
      />
      {isConfirmationOpen && (
        <ConfirmationSheet {...confirmation} onClose={() => setIsConfirmationOpen(false)} />
      )}
    </>
  );
}
