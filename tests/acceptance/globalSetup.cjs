const { startBackend } = require('../support/backend/process.cjs');

module.exports = async () => {
  globalThis.stopBackend = await startBackend();
};
