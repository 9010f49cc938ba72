import path from 'node:path';

import { chromium } from '@playwright/test';

import mark from '../assets/images/mark.json';
import colors from '../src/ui/colors.json';
import { CHROMIUM_ARGS, findChromium } from './findChromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');
const IMAGE_SIZE_PX = 1024;

// Android guarantees only a centered circle of 66 dp on the 108 dp layer. At this scale the mark
// fits a circle of 55 dp.
const ADAPTIVE_MARK_SCALE = 0.58;
const ICON_MARK_SCALE = 0.88;

interface ImageDefinition {
  fileName: string;
  strokeColor: string;
  /** The size of the mark's box as a fraction of the image size. */
  markScale: number;
  /** Transparent if omitted. `cornerRadius` is in the units of the mark's box. */
  background?: { color: string; cornerRadius: number };
}

const { markBackground, markStroke, text } = colors.Dark;

const IMAGES: ImageDefinition[] = [
  {
    fileName: 'icon.png',
    strokeColor: markStroke,
    markScale: ICON_MARK_SCALE,
    background: { color: markBackground, cornerRadius: 0 },
  },
  { fileName: 'adaptive-foreground.png', strokeColor: markStroke, markScale: ADAPTIVE_MARK_SCALE },
  { fileName: 'adaptive-monochrome.png', strokeColor: text, markScale: ADAPTIVE_MARK_SCALE },
  {
    fileName: 'splash.png',
    strokeColor: markStroke,
    markScale: ICON_MARK_SCALE,
    background: { color: markBackground, cornerRadius: 24 },
  },
];

function buildHtml({ strokeColor, markScale, background }: ImageDefinition): string {
  const markOffset = (mark.boxSize * (1 - markScale)) / 2;
  const backgroundElement = background
    ? `<rect width="100%" height="100%" rx="${background.cornerRadius}" fill="${background.color}"/>`
    : '';
  return `<body style="margin: 0">
    <svg viewBox="0 0 ${mark.boxSize} ${mark.boxSize}" style="display: block">
      ${backgroundElement}
      <path d="${mark.path}" transform="translate(${markOffset} ${markOffset}) scale(${markScale})"
        fill="none" stroke="${strokeColor}" stroke-width="${mark.strokeWidth}"
        stroke-linecap="round" stroke-linejoin="round"/>
    </svg>
  </body>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium(), args: CHROMIUM_ARGS });
  try {
    const page = await browser.newPage({
      viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX },
    });
    for (const image of IMAGES) {
      const outputPath = path.join(OUTPUT_DIRECTORY, image.fileName);
      await page.setContent(buildHtml(image));
      await page.screenshot({ path: outputPath, omitBackground: true });
      console.log(`Wrote ${path.relative(process.cwd(), outputPath)}`);
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
