// `npm run amparo -- ARGUMENTS`: the server's command line, on the development database.
import { buildDevelopmentOptions } from './developmentOptions';
import { startProcess, waitForExit } from './processes';
import { runScript } from './runScript';
import { buildServerCommands } from './serverCommands';

runScript(async () => {
  const command = buildServerCommands(buildDevelopmentOptions()).amparo(...process.argv.slice(2));
  // npm runs scripts in the project root; INIT_CWD keeps relative paths in the arguments valid.
  const child = startProcess({ ...command, cwd: process.env.INIT_CWD, stdio: 'inherit' });
  process.exitCode = (await waitForExit(child)) ?? 1;
});
