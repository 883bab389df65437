/** Runs the steps of a release build that need neither Xcode nor the Android SDK. */
import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { relative } from 'node:path';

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

function runReactNative(commandLine: string): string {
  return execFileSync('react-native', commandLine.split(' '), {
    encoding: 'utf8',
  });
}

function reportFailure(message: string): void {
  console.error(`error: ${message}`);
  process.exitCode = 1;
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(`node_modules/${packageName}`).includes('android');
}

function checkAutolinking(platform: Platform): void {
  const config: AutolinkingConfig = JSON.parse(
    runReactNative(`config --platform ${platform}`),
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

function runCodegen(platform: Platform): void {
  runReactNative(
    `codegen --platform ${platform} --outputPath ${OUTPUT_DIRECTORY}/codegen`,
  );
  console.log(`${platform}: codegen succeeded`);
}

/** Returns the bundle's path. The source map has the same path with the suffix ".map". */
function buildBundle(platform: Platform): string {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  // Gradle and Xcode also disable minification for Hermes.
  runReactNative(
    `bundle --platform ${platform} --entry-file index.js --dev false --minify false` +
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

function checkBytecodeSize(platform: Platform, bundlePath: string): void {
  const bytecodePath = `${bundlePath}.hbc`;
  // The flags that Gradle passes. The source map keeps debug information out of the bytecode.
  const flags = '-w -emit-binary -O -output-source-map'.split(' ');
  execFileSync(HERMES_COMPILER, [...flags, '-out', bytecodePath, bundlePath]);

  const megabytes = statSync(bytecodePath).size / 1_000_000;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    reportFailure(`${bytecodePath} exceeds ${MAX_BYTECODE_MEGABYTES} MB`);
  }
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of PLATFORMS) {
  checkAutolinking(platform);
  runCodegen(platform);
  const bundlePath = buildBundle(platform);
  checkBundleSources(bundlePath);
  checkBytecodeSize(platform, bundlePath);
}
