import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/common/components/ConfirmButton';
import { useAppDispatch } from '@/common/hooks/useAppDispatch';
import { useDeleteAccountMutation } from '@/modules/auth/services/authApi';
import { endSession } from '@/modules/auth/services/sessionLifecycle';

export function AccountActions(): ReactNode {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const [deleteAccount] = useDeleteAccountMutation();

  async function deleteAccountAndSignOut(): Promise<void> {
    await deleteAccount().unwrap();
    await dispatch(endSession({ signInReason: 'accountDeleted' }));
  }

  return (
    <>
      <ConfirmButton
        variant="secondary"
        label={t('signOut.label')}
        title={t('signOut.title')}
        description={t('signOut.description')}
        confirmLabel={t('signOut.confirm')}
        onConfirm={() => dispatch(endSession())}
      />
      <ConfirmButton
        label={t('deleteAccount.label')}
        title={t('deleteAccount.title')}
        description={t('deleteAccount.description')}
        confirmLabel={t('deleteAccount.confirm')}
        onConfirm={deleteAccountAndSignOut}
      />
    </>
  );
}
