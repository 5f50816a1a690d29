import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useDeviceServices } from '@/common/hooks/useDeviceServices';
import type { PushPermission } from '@/common/services/deviceServices';

interface PushPermissionState {
  permission: PushPermission | undefined;
  requestPermission: () => Promise<void>;
}

/** Reads the permission again when the parent returns from the system settings. */
export function usePushPermission(): PushPermissionState {
  const { pushChannel } = useDeviceServices();
  const [permission, setPermission] = useState<PushPermission>();

  useFocusEffect(
    useCallback(() => {
      function readPermission(): void {
        void pushChannel.permission().then(setPermission);
      }

      readPermission();
      const subscription = AppState.addEventListener('change', readPermission);
      return () => subscription.remove();
    }, [pushChannel]),
  );

  return {
    permission,
    requestPermission: async () => setPermission(await pushChannel.requestPermission()),
  };
}
