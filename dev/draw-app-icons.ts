// Redraws mobile/assets/ from the mark and the palette: npx tsx dev/draw-app-icons.ts
import { chromium } from '@playwright/test';
import { palette, tones } from '../mobile/constants/colors';
import { mark } from '../mobile/constants/mark';
import { findChromium, QUIET_BROWSER_ARGS } from './support/chromium';

const pointer = (color: string): string =>
  `<path d="${mark.pointer}" fill="${color}" stroke="${color}" stroke-width="4" stroke-linejoin="round"/>`;
const inColor = `<path d="${mark.shield}" fill="${palette.primary}"/><path d="${mark.water}" fill="${tones.info.fill}"/>${pointer(palette.text)}`;
// Android tints these itself, and reads only where they are opaque.
const silhouette = `<mask id="cut"><path d="${mark.shield}" fill="white"/>${pointer('black')}</mask><path d="${mark.shield}" fill="white" mask="url(#cut)"/>`;

const PICTURES = [
  { name: 'icon', side: 1024, share: 72, drawing: inColor, ground: palette.screen },
  // A launcher may crop all but the middle 61%.
  { name: 'adaptive-icon', side: 1024, share: 50, drawing: inColor },
  { name: 'monochrome-icon', side: 1024, share: 50, drawing: silhouette },
  { name: 'splash', side: 1024, share: 100, drawing: inColor },
  { name: 'notification-icon', side: 96, share: 100, drawing: silhouette },
  { name: 'favicon', side: 48, share: 100, drawing: inColor },
];

const browser = await chromium.launch({ executablePath: findChromium(), args: QUIET_BROWSER_ARGS });
const page = await browser.newPage();
for (const { name, side, share, drawing, ground } of PICTURES) {
  await page.setViewportSize({ width: side, height: side });
  await page.setContent(
    `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${ground ?? 'none'}">
     <svg viewBox="${mark.viewBox}" style="width:${share}vw">${drawing}</svg>`,
  );
  await page.screenshot({ path: `mobile/assets/${name}.png`, omitBackground: !ground });
}
await browser.close();
