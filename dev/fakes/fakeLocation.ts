import type { LocationService, PositionResult } from '@/common/services/deviceServices';

const KAZAN_CENTER = { lat: 55.7887, lon: 49.1221 };

export class FakeLocation implements LocationService {
  result: PositionResult = { coordinates: KAZAN_CENTER };

  getPosition(): Promise<PositionResult> {
    return Promise.resolve(this.result);
  }
}
