import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
const DEVELOPMENT_SOURCE =
  /^(dev|test|e2e|benchmarks)\/|\.test\.tsx?$|^node_modules\/(react-native-web|sql\.js)\//;
const HERMES_COMPILER = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

type Platform = (typeof PLATFORMS)[number];
type LinkedDependency = { platforms: Record<Platform, object | null> };

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'evenwave-bundles-'));

const runCli = (...cliArguments: string[]): string =>
  execFileSync('npx', ['react-native', ...cliArguments], {
    encoding: 'utf8',
    env: { API_URL: 'https://api.example.com', ...process.env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });

const formatSize = (filePath: string): string => `${(statSync(filePath).size / 1e6).toFixed(1)} MB`;

const checkBundle = (platform: Platform): void => {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const [sourceMapPath, bytecodePath] = [`${bundlePath}.map`, `${bundlePath}.hbc`];
  runCli(
    ...['bundle', '--platform', platform, '--dev', 'false', '--entry-file', 'index.js'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
  );

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = sources
    .map(source => path.relative('.', source))
    .filter(source => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${developmentSources.join(', ')}`);
  }

  execFileSync(HERMES_COMPILER, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  console.log(
    `${platform}: ${sources.length} modules, ${formatSize(bundlePath)} of JavaScript, ` +
      `${formatSize(bytecodePath)} of Hermes bytecode`,
  );
};

const checkAutolinking = (): void => {
  const dependencies: Record<string, LinkedDependency> = JSON.parse(runCli('config')).dependencies;
  for (const platform of PLATFORMS) {
    const linkedCount = Object.values(dependencies).filter(
      ({ platforms }) => platforms[platform],
    ).length;
    if (linkedCount === 0) {
      throw new Error(`autolinking found no library for ${platform}`);
    }
    console.log(`${platform}: ${linkedCount} native libraries linked`);
  }
};

const checkCodegen = (platform: Platform): void => {
  runCli('codegen', '--platform', platform, '--outputPath', path.join(outputDirectory, platform));
  console.log(`${platform}: codegen accepts the TurboModule specs`);
};

try {
  checkAutolinking();
  PLATFORMS.forEach(checkCodegen);
  PLATFORMS.forEach(checkBundle);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
