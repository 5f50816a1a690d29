import type { Unsubscribe } from '@/common/services/deviceServices';

/** The subscribers of one event of a fake. */
export class HandlerSet<Value> {
  private readonly handlers = new Set<(value: Value) => void>();

  addHandler(handler: (value: Value) => void): Unsubscribe {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  /** Returns whether any handler received `value`. */
  emitValue(value: Value): boolean {
    for (const handler of [...this.handlers]) handler(value);
    return this.handlers.size > 0;
  }
}
