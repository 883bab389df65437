import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const directory = mkdtempSync(join(tmpdir(), 'fanfold-'));

afterAll(() => rmSync(directory, { recursive: true }));

function runBuildPhase(
  buildSettings: { CONFIGURATION: string; API_URL: string },
  envFileContent = `API_URL=${buildSettings.API_URL}\n`,
) {
  const envFilePath = join(directory, '.env');
  writeFileSync(envFilePath, envFileContent);
  return spawnSync('ios/check-release-config.sh', {
    encoding: 'utf8',
    env: {
      ...process.env,
      ...buildSettings,
      PROJECT_DIR: resolve('ios'),
      ENVFILE: envFilePath,
    },
  });
}

it('accepts an http address in a debug build', () => {
  const result = runBuildPhase({
    CONFIGURATION: 'Debug',
    API_URL: 'http://127.0.0.1:8000',
  });

  expect(result.status).toBe(0);
});

it.each(['API_URL=https://example.com', 'API_URL="https://example.com"'])(
  'accepts %s in a release build',
  line => {
    const result = runBuildPhase(
      { CONFIGURATION: 'Release', API_URL: 'https://example.com' },
      line,
    );

    expect(result.status).toBe(0);
  },
);

it.each(['', 'http://example.com', 'https://example.com/api'])(
  'refuses API_URL %p in a release build',
  apiUrl => {
    const result = runBuildPhase({ CONFIGURATION: 'Release', API_URL: apiUrl });

    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('must have the form https://HOST'),
    });
  },
);

it('refuses a build setting that is older than the file', () => {
  const result = runBuildPhase(
    { CONFIGURATION: 'Release', API_URL: 'https://old.example.com' },
    'API_URL=https://example.com',
  );

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Build again'),
  });
});
