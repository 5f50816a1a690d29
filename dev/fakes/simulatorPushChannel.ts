import axios from 'axios';
import type { PushMessage, Unsubscribe } from '@/common/services/deviceServices';
import { FakePushChannel } from './fakePushChannel';

const POLL_INTERVAL_MS = 500;

/** Emits the pushes that the real outbox worker has sent to this device through the simulator. */
export class SimulatorPushChannel extends FakePushChannel {
  constructor(private readonly phoneServicesUrl: string | undefined) {
    super();
  }

  override onMessage(handler: (message: PushMessage) => void): Unsubscribe {
    const unsubscribe = super.onMessage(handler);
    const timer = setInterval(() => void this.fetchMessages(), POLL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  private async fetchMessages(): Promise<void> {
    // While the simulator is unreachable, its queue keeps the messages for a later poll.
    const response = await axios
      .post<PushMessage[]>(`${this.phoneServicesUrl}/pushes/take`, this.deviceToken, {
        proxy: false,
      })
      .catch(() => null);
    for (const message of response?.data ?? []) this.emitMessage(message);
  }
}
