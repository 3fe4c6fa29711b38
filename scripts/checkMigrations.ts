// Runs `alembic check` on a new, migrated database: the models and the migrations must agree.
import {
  createDatabaseIfMissing,
  dropDatabase,
  generateDatabaseUrl,
} from '../dev/scripts/databases';
import { buildDevelopmentOptions } from '../dev/scripts/developmentOptions';
import { runCommand } from '../dev/scripts/processes';
import { runScript } from '../dev/scripts/runScript';
import { buildServerCommands } from '../dev/scripts/serverCommands';

runScript(async () => {
  const databaseUrl = generateDatabaseUrl('amparo_check');
  const commands = buildServerCommands({ ...buildDevelopmentOptions(), databaseUrl });
  await createDatabaseIfMissing(databaseUrl);
  try {
    await runCommand(commands.amparo('migrate'));
    await runCommand(commands.alembic('check'));
  } finally {
    await dropDatabase(databaseUrl);
  }
});
