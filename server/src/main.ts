import { runServer } from './runServer.ts';

// `npm run build` puts the bundle of backgroundMain.ts beside this file's.
await runServer(new URL('./backgroundMain.js', import.meta.url));
