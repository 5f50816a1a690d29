import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDeviceServices } from '@/common/hooks/useDeviceServices';
import type { PositionResult } from '@/common/services/deviceServices';

/**
 * Has neither coordinates nor an `errorCode` until the position is first determined. Reads it again
 * when the parent returns, such as from the system settings.
 */
export function usePosition(): PositionResult {
  const { location } = useDeviceServices();
  const [position, setPosition] = useState<PositionResult>({});

  useEffect(() => {
    let isReading = false;

    async function readPosition(): Promise<void> {
      isReading = true;
      setPosition(
        await location.getPosition().catch(() => ({ errorCode: 'unavailable' as const })),
      );
      isReading = false;
    }

    void readPosition();
    // Closing the permission dialog also makes the app active.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' && !isReading) void readPosition();
    });
    return () => subscription.remove();
  }, [location]);

  return position;
}
