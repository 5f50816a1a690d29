import type { Connectivity, Unsubscribe } from '@/common/services/deviceServices';
import { HandlerSet } from './handlerSet';

export class FakeConnectivity implements Connectivity {
  private readonly changeHandlers = new HandlerSet<boolean>();

  onChange(handler: (isConnected: boolean) => void): Unsubscribe {
    return this.changeHandlers.addHandler(handler);
  }

  setConnected(isConnected: boolean): void {
    this.changeHandlers.emitValue(isConnected);
  }
}
