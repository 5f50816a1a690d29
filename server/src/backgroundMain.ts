import { createPushSenders } from './infrastructure/gateways/createPushSenders.ts';
import { runBackgroundThread } from './runBackgroundThread.ts';

runBackgroundThread(createPushSenders);
