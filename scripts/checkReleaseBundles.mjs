// Bundles the release entry for iOS and Android, and fails if a bundle holds dev code or is too large.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve('.cache/release-bundles');
const MAX_BYTECODE_BYTES = 6_000_000;
const FORBIDDEN_SOURCE = /apps\/mobile\/(dev|tests)\/|^\/(dev|tests)\/|react-native-web/;
const REQUIRED_SOURCE = /src\/App\.js$/;
const PLATFORMS = ['ios', 'android'];

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'expo',
  ['export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  {
    cwd: 'apps/mobile',
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, SAHAR_API_URL: 'https://api.example.com', EXPO_OFFLINE: '1' },
  },
);

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));
const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));

for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { size } = statSync(bundlePath);
  const { sources } = readJson(`${bundlePath}.map`);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, ${sources.length} modules`);

  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE.test(source))
    .map((source) => `contains dev-only source ${source}`);
  if (!sources.some((source) => REQUIRED_SOURCE.test(source))) {
    problems.push(`has no source that matches ${REQUIRED_SOURCE}`);
  }
  if (size > MAX_BYTECODE_BYTES) problems.push(`has size=${size}, above ${MAX_BYTECODE_BYTES}`);
  problems.forEach((problem) => console.error(`The ${platform} bundle ${problem}`));
  if (problems.length > 0) process.exitCode = 1;
}
