import { use, useEffect, useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToasts, type Toast } from '@/common/hooks/useToasts';
import { createStylesHook, OVERLAY_SHADOW, RADII, SPACING } from '@/common/theme';
import { IconBadge } from './IconBadge';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { VisibleToastsContext } from './ToastProvider';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 8000;
/** The height of the tab bar, and of a form's main button with its padding. */
const BOTTOM_BAR_HEIGHT = 72;

function ToastRow({ toast, onOpen }: { toast: Toast; onOpen?: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hideToast } = useToasts();

  useEffect(() => {
    const timer = setTimeout(() => hideToast(toast.id), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hideToast, toast]);

  function openToast(): void {
    hideToast(toast.id);
    onOpen?.();
    toast.onPress?.();
  }

  const content = (
    <>
      <IconBadge icon={toast.icon} tone={toast.tone} />
      <Text variant="detail" style={styles.text}>
        {toast.text}
      </Text>
    </>
  );
  return (
    <View style={styles.toast}>
      {toast.onPress ? (
        <Touchable onPress={openToast} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      <IconButton
        icon="close"
        color="secondaryText"
        label={t('dismiss')}
        onPress={() => hideToast(toast.id)}
      />
    </View>
  );
}

interface ToastHostProps {
  edge: 'top' | 'bottom';
  /** Runs before a pressed toast opens its screen. */
  onOpen?: () => void;
}

/** Shows the toasts. A modal covers every host outside it, so it mounts its own, which takes over. */
export function ToastHost({ edge, onOpen }: ToastHostProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const id = useId();
  const { registerHost } = useToasts();
  const { toasts, hostId } = use(VisibleToastsContext);
  useEffect(() => registerHost(id), [registerHost, id]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.overlay, styles[edge]]}>
      <View style={[styles.stack, { marginTop: top, marginBottom: bottom + BOTTOM_BAR_HEIGHT }]}>
        {hostId === id &&
          toasts.map((toast) => <ToastRow key={toast.id} toast={toast} onOpen={onOpen} />)}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  top: { justifyContent: 'flex-start' },
  bottom: { justifyContent: 'flex-end' },
  stack: { gap: SPACING.sm, padding: SPACING.sm, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: OVERLAY_SHADOW,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
}));
