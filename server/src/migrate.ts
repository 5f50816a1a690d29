import { migrateWithoutDeadlines } from './infrastructure/database/migrator.ts';
import { databaseEnvironmentSchema, readEnvironment } from './infrastructure/environment.ts';

const appliedNames = await migrateWithoutDeadlines(
  readEnvironment(databaseEnvironmentSchema).DATABASE_URL,
);
console.log(`Applied migrations: ${appliedNames.join(', ') || 'none'}`);
