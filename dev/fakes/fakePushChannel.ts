import type { DeviceToken, ReceivedPushData } from '@balam/contract/notifications';
import { nanoid } from '@reduxjs/toolkit';
import type {
  PushChannel,
  PushMessage,
  PushPermission,
  Unsubscribe,
} from '@/common/services/deviceServices';
import { HandlerSet } from './handlerSet';

export class FakePushChannel implements PushChannel {
  permissionStatus: PushPermission = 'granted';
  deviceToken: DeviceToken = { platform: 'android', token: nanoid() };
  isRegistered = false;
  private pendingTap?: ReceivedPushData;
  private readonly messageHandlers = new HandlerSet<PushMessage>();
  private readonly tapHandlers = new HandlerSet<ReceivedPushData>();
  private readonly tokenHandlers = new HandlerSet<DeviceToken>();

  configureChannel(): Promise<void> {
    return Promise.resolve();
  }

  permission(): Promise<PushPermission> {
    return Promise.resolve(this.permissionStatus);
  }

  requestPermission(): Promise<PushPermission> {
    if (this.permissionStatus === 'undetermined') this.permissionStatus = 'granted';
    return this.permission();
  }

  register(): Promise<DeviceToken> {
    this.isRegistered = true;
    return Promise.resolve(this.deviceToken);
  }

  dismissNotifications(): Promise<void> {
    return Promise.resolve();
  }

  unregister(): Promise<void> {
    this.isRegistered = false;
    this.pendingTap = undefined;
    return Promise.resolve();
  }

  onTokenChange(handler: (token: DeviceToken) => void): Unsubscribe {
    return this.tokenHandlers.addHandler(handler);
  }

  onMessage(handler: (message: PushMessage) => void): Unsubscribe {
    return this.messageHandlers.addHandler(handler);
  }

  onTap(handler: (data: ReceivedPushData) => void): Unsubscribe {
    if (this.pendingTap) handler(this.pendingTap);
    this.pendingTap = undefined;
    return this.tapHandlers.addHandler(handler);
  }

  emitMessage(message: PushMessage): void {
    if (this.permissionStatus === 'granted') this.messageHandlers.emitValue(message);
  }

  emitTap(data: ReceivedPushData): void {
    if (!this.tapHandlers.emitValue(data)) this.pendingTap = data;
  }

  rotateToken(token: string): void {
    this.deviceToken = { ...this.deviceToken, token };
    this.tokenHandlers.emitValue(this.deviceToken);
  }
}
