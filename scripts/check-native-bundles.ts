// Exports the production iOS and Android bundles, then checks their modules and their size.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from './run-expo.ts';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 8_000_000;
const ENTRY_POINT_PATTERN = /apps\/mobile\/index\.tsx$/;
const NON_PRODUCTION_PATTERN = /^\/?(apps|packages)\/[^/]+\/(dev|test)\//;

const projectDirectory = path.join(import.meta.dirname, '../apps/mobile');
const outputDirectory = path.join(import.meta.dirname, '../output/native-bundles');
// The hermes-compiler package has no binary for Linux on Arm.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

function getBundlePath(platform: string): string {
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  return path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
}

function checkModules(platform: string): void {
  const sourceMap = JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8'));
  const modulePaths: string[] = sourceMap.sources;
  assert(
    modulePaths.some((modulePath) => ENTRY_POINT_PATTERN.test(modulePath)),
    `the ${platform} source map does not list the production entry point`,
  );
  const unexpectedPaths = modulePaths.filter((modulePath) =>
    NON_PRODUCTION_PATTERN.test(modulePath),
  );
  assert(
    unexpectedPaths.length === 0,
    `the ${platform} bundle contains ${unexpectedPaths.join(', ')}`,
  );
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/ or test/`);
}

function checkBytecodeSize(platform: string): void {
  const byteCount = statSync(getBundlePath(platform)).size;
  const summary = `${platform}: ${byteCount} bytes of Hermes bytecode, limit ${MAX_BYTECODE_BYTES}`;
  assert(byteCount <= MAX_BYTECODE_BYTES, summary);
  console.log(summary);
}

runExpo(projectDirectory, [
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ...['--output-dir', outputDirectory, '--source-maps', 'external'],
  ...(canCompileBytecode ? [] : ['--no-bytecode']),
]);
PLATFORMS.forEach(checkModules);
if (canCompileBytecode) {
  PLATFORMS.forEach(checkBytecodeSize);
} else {
  console.warn(`Bytecode size not checked: no Hermes compiler for linux-${process.arch}.`);
}
