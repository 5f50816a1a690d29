import { configurePushSenders } from './gateways/configurePushSenders.ts';
import { createLogger } from './logger.ts';
import { runServer } from './runServer.ts';

const logger = createLogger('info');
await runServer(logger, configurePushSenders(logger));
