import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const FONTS_DIRECTORY = join(__dirname, '../../assets/fonts');
const FONT_FILE_NAMES = readdirSync(FONTS_DIRECTORY).filter((name) => name.endsWith('.ttf'));
const LIGATURE_FEATURES = ['liga', 'clig', 'dlig', 'hlig', 'rlig', 'calt', 'rclt'];

// Offsets follow the OpenType specification: "Table directory", "GSUB header" and "FeatureList".
function findTableOffset(font: Buffer, tag: string): number {
  for (let index = 0; index < font.readUInt16BE(4); index++) {
    const recordOffset = 12 + 16 * index;
    if (font.toString('ascii', recordOffset, recordOffset + 4) === tag) {
      return font.readUInt32BE(recordOffset + 8);
    }
  }
  throw new Error(`The font has no ${tag} table`);
}

function listSubstitutionFeatures(font: Buffer): string[] {
  const tableOffset = findTableOffset(font, 'GSUB');
  const listOffset = tableOffset + font.readUInt16BE(tableOffset + 6);
  return Array.from({ length: font.readUInt16BE(listOffset) }, (_, index) => {
    const recordOffset = listOffset + 2 + 6 * index;
    return font.toString('ascii', recordOffset, recordOffset + 4);
  });
}

it.each(FONT_FILE_NAMES)('%s has no ligature feature, which would draw "<3" as a heart', (name) => {
  const features = listSubstitutionFeatures(readFileSync(join(FONTS_DIRECTORY, name)));

  expect(features).toContain('tnum');
  expect(features.filter((feature) => LIGATURE_FEATURES.includes(feature))).toEqual([]);
});
