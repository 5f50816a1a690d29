import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/common/theme';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { Text } from './Text';

export interface Confirmation {
  title: string;
  description: string;
  confirmLabel: string;
  /** When it rejects, the sheet stays open and shows the error. */
  onConfirm: () => Promise<unknown> | void;
}

/** Asks before a destructive action. */
export function ConfirmationSheet({
  title,
  description,
  confirmLabel,
  onConfirm,
  onClose,
}: Confirmation & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<unknown>();

  async function confirmAction(): Promise<void> {
    setIsBusy(true);
    try {
      await onConfirm();
      onClose();
    } catch (failure) {
      setError(failure);
      setIsBusy(false);
    }
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <View style={styles.content}>
        <Text color="secondaryText" style={styles.description}>
          {description}
        </Text>
        <ErrorBanner error={error} />
        <Button
          variant="destructive"
          label={confirmLabel}
          isBusy={isBusy}
          onPress={confirmAction}
        />
        <Button variant="text" label={t('keep')} onPress={onClose} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  description: { marginBottom: SPACING.md },
});
