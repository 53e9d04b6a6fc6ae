// Runs every step of a release build that needs no phone SDK, and writes the output to build/.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const PLATFORMS = ['android', 'ios'];
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const [, TEST_PASSWORD] = readFileSync(path.join(ROOT_DIRECTORY, 'dev/agencies.py'), 'utf8').match(
  /^TEST_PASSWORD = "(.+)"$/m,
);
const DEV_ONLY_TEXTS = [TEST_PASSWORD, 'owner@example.com', 'admin@example.com', '/dev/agencies'];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns the command's stdout. Its output is shown only if it fails. */
function runCommand(executable, commandArguments) {
  return execFileSync(executable, commandArguments, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

const runNode = (...commandArguments) => runCommand(process.execPath, commandArguments);

function checkAutolinking() {
  const { project, dependencies } = JSON.parse(runNode(REACT_NATIVE_CLI, 'config'));
  for (const platform of PLATFORMS) {
    if (!project[platform]) {
      throw new Error(`react-native config found no project for platform=${platform}`);
    }
    const libraries = Object.values(dependencies).filter(library => library.platforms[platform]);
    console.log(`${platform}: ${libraries.length} autolinked libraries`);
  }
}

function createBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  runNode(
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in Gradle's and Xcode's builds for Hermes, so that the size is the one that ships.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(outputDirectory, 'assets')}`,
  );
  return bundlePath;
}

function assertNoDevModules(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devDirectory = path.join(ROOT_DIRECTORY, 'dev', path.sep);
  const devModules = sources.filter(source => source.startsWith(devDirectory));
  if (devModules.length > 0) {
    throw new Error(`${bundlePath} contains modules from dev/: ${devModules.join(', ')}`);
  }
}

function assertNoTestLogins(bundlePath) {
  const bundle = readFileSync(bundlePath, 'utf8');
  const foundText = DEV_ONLY_TEXTS.find(text => bundle.includes(text));
  if (foundText) {
    throw new Error(`${bundlePath} contains "${foundText}", which belongs in dev/`);
  }
}

function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  const hermesc = path.join(
    ROOT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform],
  );
  runCommand(hermesc, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return bytecodePath;
}

checkAutolinking();
for (const platform of PLATFORMS) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runNode(
    CODEGEN_SCRIPT,
    '--path',
    ROOT_DIRECTORY,
    '--targetPlatform',
    platform,
    '--outputPath',
    path.join(outputDirectory, 'codegen'),
  );
  const bundlePath = createBundle(platform, outputDirectory);
  assertNoDevModules(bundlePath);
  assertNoTestLogins(bundlePath);
  const { size } = statSync(compileBytecode(bundlePath));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
}
