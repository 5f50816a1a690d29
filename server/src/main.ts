import { configurePushSenders } from './infrastructure/gateways/configurePushSenders.ts';
import { createLogger } from './infrastructure/logger.ts';
import { runServer } from './runServer.ts';

const logger = createLogger('info');
await runServer(logger, configurePushSenders(logger));
