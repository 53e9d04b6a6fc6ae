// Installs the debug app, and forwards the phone's localhost to the servers of `npm run dev`.
import { execFileSync } from 'node:child_process';

const previewPort = Number(process.env.DEV_PORT ?? 4000);
const apiPort = previewPort + 1;
const sandboxPort = previewPort + 2;
const metroPort = process.env.METRO_PORT ?? '8081';

const runCommand = (executable, ...commandArguments) =>
  execFileSync(executable, commandArguments, { stdio: 'inherit' });

// This comes first because it boots an emulator if no phone is connected.
runCommand(
  'react-native',
  'run-android',
  '--no-packager',
  '--port',
  metroPort,
  ...process.argv.slice(2),
);
for (const port of [apiPort, sandboxPort]) {
  runCommand('adb', 'reverse', `tcp:${port}`, `tcp:${port}`);
}
