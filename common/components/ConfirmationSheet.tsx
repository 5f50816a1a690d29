import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWrite } from '@/common/hooks/useWrite';
import { SPACING } from '@/common/theme';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';

export interface Confirmation {
  title: string;
  description: string;
  confirmLabel: string;
  successText?: string;
  /** When it rejects, the sheet stays open and shows the error. */
  onConfirm: () => Promise<unknown> | void;
}

/** Asks before a destructive action. */
export function ConfirmationSheet({
  title,
  description,
  confirmLabel,
  successText,
  onConfirm,
  onClose,
}: Confirmation & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { sendWrite, isSending } = useWrite();

  async function confirmAction(): Promise<void> {
    await onConfirm();
    onClose();
  }

  return (
    <BottomSheet title={title} isSending={isSending} onClose={onClose}>
      <View style={styles.content}>
        <Text color="secondaryText" style={styles.description}>
          {description}
        </Text>

        <Button
          variant="destructive"
          label={confirmLabel}
          isBusy={isSending}
          onPress={() => sendWrite(confirmAction, successText)}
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
