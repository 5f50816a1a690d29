import { useEffect, useState } from 'react';
import { useDeviceServices } from '@/common/hooks/useDeviceServices';
import type { PositionResult } from '@/common/services/deviceServices';

/** Has neither coordinates nor an `errorCode` while the position is being determined. */
export function usePosition(): PositionResult {
  const { location } = useDeviceServices();
  const [position, setPosition] = useState<PositionResult>({});

  useEffect(() => {
    location.getPosition().then(setPosition, () => setPosition({ errorCode: 'unavailable' }));
  }, [location]);

  return position;
}
