import fs from 'node:fs';

const EXPORT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'] as const;
const MAX_ANDROID_BYTE_COUNT = 5_000_000;
const HERMES_MAGIC = Buffer.from('c61fbc03c103191f', 'hex');

// Source maps list each source by its path from the repository root, with a leading slash.
const REQUIRED_SOURCE_PREFIXES = ['/index.tsx', '/app/', '/src/'];
const FORBIDDEN_SOURCE_PREFIXES = ['/dev/', '/test/', '/bench/'];

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Partial<Record<Platform, { bundle: string }>>;
}

interface Bundle {
  platform: Platform;
  contents: Buffer;
  sources: string[];
}

function readExportedFile(relativePath: string): Buffer {
  const filePath = `${EXPORT_DIRECTORY}/${relativePath}`;
  if (!fs.existsSync(filePath)) {
    throw new Error(`${filePath} does not exist. Run "npm run build:bundles" first.`);
  }
  return fs.readFileSync(filePath);
}

function readBundle(platform: Platform): Bundle {
  const metadata: ExportMetadata = JSON.parse(readExportedFile('metadata.json').toString());
  const bundlePath = metadata.fileMetadata[platform]?.bundle;
  if (!bundlePath)
    throw new Error(`${EXPORT_DIRECTORY}/metadata.json lists no ${platform} bundle.`);

  const contents = readExportedFile(bundlePath);
  const sourceMap: { sources: string[] } = JSON.parse(
    readExportedFile(`${bundlePath}.map`).toString(),
  );
  return { platform, contents, sources: sourceMap.sources };
}

function formatByteCount(byteCount: number): string {
  return `${byteCount.toLocaleString('en-US')} bytes`;
}

function listViolations({ platform, contents, sources }: Bundle): string[] {
  const violations: string[] = [];
  if (!contents.subarray(0, HERMES_MAGIC.length).equals(HERMES_MAGIC)) {
    violations.push('is not Hermes bytecode');
  }
  if (platform === 'android' && contents.length > MAX_ANDROID_BYTE_COUNT) {
    violations.push(`exceeds the limit of ${formatByteCount(MAX_ANDROID_BYTE_COUNT)}`);
  }
  for (const prefix of REQUIRED_SOURCE_PREFIXES) {
    if (!sources.some((source) => source.startsWith(prefix))) {
      violations.push(`contains no source that starts with ${prefix}`);
    }
  }
  for (const source of sources) {
    if (FORBIDDEN_SOURCE_PREFIXES.some((prefix) => source.startsWith(prefix))) {
      violations.push(`contains the non-production source ${source}`);
    }
  }
  return violations;
}

for (const bundle of PLATFORMS.map(readBundle)) {
  const { platform, contents, sources } = bundle;
  console.log(`${platform}: ${formatByteCount(contents.length)}, ${sources.length} sources`);
  for (const violation of listViolations(bundle)) {
    console.error(`The ${platform} bundle ${violation}.`);
    process.exitCode = 1;
  }
}
