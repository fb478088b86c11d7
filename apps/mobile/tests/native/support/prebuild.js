const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const APP_ROOT = path.resolve(__dirname, '../../..');
const COPIED_PATHS = [
  'app.config.js',
  'assets',
  'config',
  'modules',
  'package.json',
  'react-native.config.js',
];
const ENVIRONMENT = {
  ...process.env,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  SAHAR_API_URL: 'https://api.example.com',
};

/** Copies the native inputs to a temporary workspace, which is removed when the process exits. */
function copyApp() {
  const workspace = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'sahar-prebuild-')));
  process.on('exit', () => fs.rmSync(workspace, { recursive: true }));
  fs.symlinkSync(path.join(APP_ROOT, '../../node_modules'), path.join(workspace, 'node_modules'));
  const appDirectory = path.join(workspace, 'apps/mobile');
  for (const name of COPIED_PATHS) {
    fs.cpSync(path.join(APP_ROOT, name), path.join(appDirectory, name), { recursive: true });
  }
  return appDirectory;
}

/** Returns the commands and readers for the Expo project in `projectRoot`. */
function openProject(projectRoot) {
  const runNode = (script, args) =>
    execFileSync(process.execPath, [require.resolve(script), ...args], {
      cwd: projectRoot,
      env: ENVIRONMENT,
      encoding: 'utf8',
      stdio: 'pipe',
    });
  const runAutolinking = (command, platform) =>
    JSON.parse(runNode('expo/bin/autolinking', [command, '--platform', platform, '--json']));

  return {
    runPrebuild: (platform) =>
      runNode('expo/bin/cli', ['prebuild', '--no-install', '--platform', platform]),
    getPublicConfig: () =>
      JSON.parse(runNode('expo/bin/cli', ['config', '--type', 'public', '--json'])),
    findExpoModule: (platform, name) =>
      runAutolinking('resolve', platform).modules.find((module) => module.packageName === name),
    listLinkedLibraries: (platform) =>
      Object.keys(runAutolinking('react-native-config', platform).dependencies),
    listAndroidSourceDirectories: () =>
      [
        ...runAutolinking('resolve', 'android').modules.flatMap((module) => module.projects),
        ...Object.values(runAutolinking('react-native-config', 'android').dependencies).map(
          (library) => library.platforms.android,
        ),
      ].map((library) => library.sourceDir),
    resolvePath: (file) => path.resolve(projectRoot, file),
    readText: (file) => fs.readFileSync(path.resolve(projectRoot, file), 'utf8'),
    hasFile: (file) => fs.existsSync(path.resolve(projectRoot, file)),
  };
}

module.exports = { APP_ROOT, copyApp, openProject };
