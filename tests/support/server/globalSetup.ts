import { createTemporaryDatabaseUrl, dropDatabases } from '../../../dev/databases.ts';

export default async function setUpDatabases(project) {
  const databaseUrlPrefix = createTemporaryDatabaseUrl('test');
  // Drops nothing yet, but fails the run with one clear message when MySQL is unreachable.
  await dropDatabases(databaseUrlPrefix);
  project.provide('databaseUrlPrefix', databaseUrlPrefix);
  return () => dropDatabases(databaseUrlPrefix);
}
