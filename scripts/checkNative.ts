/** Runs the steps of a release build that need neither Xcode nor the Android SDK. */
import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import { promisify } from 'node:util';

import { dependencies } from '../package.json';

const PLATFORMS = ['android', 'ios'] as const;
const OUTPUT_DIRECTORY = 'build/native';
const MAX_BYTECODE_MEGABYTES = 7;
const DEVELOPMENT_SOURCE = /^(dev|tests)\/|^src\/.*\.test\./;
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;

type Platform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

/** Returns the standard output. No argument in `commandLine` may contain a space. */
async function runCommand(commandLine: string): Promise<string> {
  const [program = '', ...programArguments] = commandLine.split(' ');
  const { stdout } = await promisify(execFile)(program, programArguments);
  return stdout;
}

function reportFailure(message: string): void {
  console.error(`error: ${message}`);
  process.exitCode = 1;
}

function hasNativeCode(packageName: string): boolean {
  return existsSync(`node_modules/${packageName}/android`);
}

async function checkAutolinking(platform: Platform): Promise<void> {
  const config: AutolinkingConfig = JSON.parse(
    await runCommand(`react-native config --platform ${platform}`),
  );
  const linkedNames = Object.keys(config.dependencies).filter(
    name => config.dependencies[name]?.platforms[platform],
  );
  console.log(`${platform}: ${linkedNames.length} libraries autolinked`);
  for (const name of Object.keys(dependencies).filter(hasNativeCode)) {
    if (!linkedNames.includes(name)) {
      reportFailure(`${name} is not autolinked on ${platform}`);
    }
  }
}

async function runCodegen(platform: Platform): Promise<void> {
  await runCommand(
    `react-native codegen --platform ${platform} --outputPath ${OUTPUT_DIRECTORY}/${platform}-codegen`,
  );
  console.log(`${platform}: codegen succeeded`);
}

/** Returns the bundle's path. The source map has the same path with the suffix ".map". */
async function buildBundle(platform: Platform): Promise<string> {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  // Gradle and Xcode also disable minification for Hermes.
  await runCommand(
    `react-native bundle --platform ${platform} --entry-file index.js --dev false --minify false` +
      ` --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`,
  );
  return bundlePath;
}

function checkBundleSources(bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  for (const path of sources.map(source => relative('.', source))) {
    if (DEVELOPMENT_SOURCE.test(path)) {
      reportFailure(`${bundlePath} contains development code: ${path}`);
    }
  }
}

async function checkBytecodeSize(
  platform: Platform,
  bundlePath: string,
): Promise<void> {
  const bytecodePath = `${bundlePath}.hbc`;
  // The flags that Gradle passes. The source map keeps debug information out of the bytecode.
  await runCommand(
    `${HERMES_COMPILER} -w -emit-binary -O -output-source-map -out ${bytecodePath} ${bundlePath}`,
  );

  const megabytes = statSync(bytecodePath).size / 1_000_000;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    reportFailure(`${bytecodePath} exceeds ${MAX_BYTECODE_MEGABYTES} MB`);
  }
}

async function checkPlatform(platform: Platform): Promise<void> {
  await checkAutolinking(platform);
  await runCodegen(platform);
  const bundlePath = await buildBundle(platform);
  checkBundleSources(bundlePath);
  await checkBytecodeSize(platform, bundlePath);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
// The platforms run concurrently, because the Hermes compiler uses one core.
for (const platform of PLATFORMS) {
  checkPlatform(platform).catch((error: Error) => reportFailure(error.message));
}
