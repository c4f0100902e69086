// Draws the icons and synthesises the chime in assets/.
import { writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { spoonOutline } from '../src/charts/spoons';
import { PALETTES } from '../src/theme/palettes';
import { chromiumOptions } from './chromium';

const { background, accent } = PALETTES.dusk;
const ICONS = [
  { file: 'icon.png', size: 1024, view: 66, fill: accent, ground: background },
  { file: 'mark.png', size: 1024, view: 96, fill: accent, ground: 'transparent' },
  // Android tints this one, and wants it white.
  { file: 'notification.png', size: 96, view: 44, fill: '#FFFFFF', ground: 'transparent' },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  for (const { file, size, view, fill, ground } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const box = [-view * 5, -view * 5, view * 10, view * 10].join(' ');
    const path = `<path d="${spoonOutline(10)}" fill="${fill}" transform="rotate(35) translate(-90 -215)"/>`;
    await page.setContent(
      `<body style="margin:0;background:${ground}"><svg style="display:block" viewBox="${box}">${path}</svg>`,
    );
    await page.screenshot({ path: `assets/${file}`, omitBackground: true });
  }
  await browser.close();
}

/** One low note with a slow start and a long fade, as 16-bit mono WAV. */
function chime(): Buffer {
  const rate = 22_050;
  const seconds = 1.2;
  const pitch = 440;
  const loudness = 0.16;
  const count = Math.round(rate * seconds);
  const wav = Buffer.alloc(44 + count * 2);
  wav.write('RIFF....WAVEfmt ');
  wav.write('data', 36);
  const words = {
    4: 36 + count * 2,
    16: 16,
    20: 0x10001,
    24: rate,
    28: rate * 2,
    32: 0x100002,
    40: count * 2,
  };
  for (const [offset, value] of Object.entries(words)) wav.writeUInt32LE(value, Number(offset));
  for (let index = 0; index < count; index += 1) {
    const time = index / rate;
    const level = Math.min(1, time / 0.06) * Math.exp(-3 * time) * (1 - time / seconds);
    const tone = Math.sin(2 * Math.PI * pitch * time) + 0.15 * Math.sin(4 * Math.PI * pitch * time);
    wav.writeInt16LE(Math.round(32_767 * loudness * level * tone), 44 + index * 2);
  }
  return wav;
}

writeFileSync('assets/soft_chime.wav', chime());
void drawIcons();
