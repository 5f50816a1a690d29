import { connectDatabase } from './infrastructure/database/connection.ts';
import { migrateDatabase } from './infrastructure/database/migrator.ts';
import { databaseEnvironmentSchema, readEnvironment } from './infrastructure/environment.ts';

const database = connectDatabase(readEnvironment(databaseEnvironmentSchema).DATABASE_URL);
try {
  const appliedNames = await migrateDatabase(database);
  console.log(`Applied migrations: ${appliedNames.join(', ') || 'none'}`);
} finally {
  await database.destroy();
}
