// Draws every icon and splash image from the sun motif: `node assets/draw.mjs`.
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const ANDROID_RESOURCES = '../modules/app-lock/android/src/main/res/drawable-xxxhdpi';

const LIGHT = { top: '#FFF0DB', bottom: '#FFD9A8', farHill: '#FFE9CC', nearHill: '#FFFBF6' };
const DARK = { top: '#1C1C1E', bottom: '#5A3212', farHill: '#3D2412', nearHill: '#1C1C1E' };

// All shapes use a 100 x 100 view box.
const drawSun = (centerY, radius, haloRadii) => `
  <linearGradient id="sun" x2="0" y2="1">
    <stop stop-color="#F9C45F"/><stop offset="1" stop-color="#EE8434"/>
  </linearGradient>
  ${haloRadii.map((r) => `<circle cx="50" cy="${centerY}" r="${r}" fill="#F7A053" opacity=".17"/>`).join('')}
  <circle cx="50" cy="${centerY}" r="${radius}" fill="url(#sun)"/>`;

const drawSky = ({ top, bottom }) => `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="${top}"/><stop offset=".7" stop-color="${bottom}"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#sky)"/>`;

// The hills extend past the view box to fill the bleed of the adaptive icon.
const drawSunrise = ({ farHill, nearHill }) => `
  ${drawSun(58, 26, [37, 48])}
  <path d="M-30 78C-10 76 8 66 28 66S70 78 130 80V130H-30Z" fill="${farHill}"/>
  <path d="M-30 78C0 84 24 82 48 76S92 66 130 76V130H-30Z" fill="${nearHill}"/>`;

// Android tints these by their alpha channel.
const SILHOUETTE = `
  <path d="M26 68A24 24 0 0 1 74 68Z" fill="#FFF"/>
  <g stroke="#FFF" stroke-width="8" stroke-linecap="round">
    ${[-72, -36, 0, 36, 72].map((angle) => `<path d="M50 33V24" transform="rotate(${angle} 50 68)"/>`).join('')}
    <path d="M10 80H90"/>
  </g>`;

const scaleFromCenter = (factor, shapes) =>
  `<g transform="translate(50 50) scale(${factor}) translate(-50 -50)">${shapes}</g>`;

const FULL_SUN = drawSun(50, 28, [39, 50]);

const IMAGES = [
  ['icon.png', 1024, drawSky(LIGHT) + drawSunrise(LIGHT)],
  ['icon-dark.png', 1024, drawSky(DARK) + drawSunrise(DARK)],
  // A launcher shows the central 72 of an adaptive icon's 108 dp.
  ['adaptive-background.png', 432, drawSky(LIGHT)],
  ['adaptive-foreground.png', 432, scaleFromCenter(72 / 108, drawSunrise(LIGHT))],
  ['adaptive-monochrome.png', 432, scaleFromCenter(0.48, SILHOUETTE)],
  ['notification-icon.png', 96, SILHOUETTE],
  ['splash.png', 720, FULL_SUN],
  ['shield-icon.png', 300, FULL_SUN],
  [`${ANDROID_RESOURCES}/app_lock_notification.png`, 96, SILHOUETTE],
  [`${ANDROID_RESOURCES}/app_lock_sun.png`, 640, FULL_SUN],
];

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
const page = await browser.newPage();
for (const [file, size, shapes] of IMAGES) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${shapes}</svg>`,
  );
  await page.screenshot({
    path: fileURLToPath(new URL(file, import.meta.url)),
    omitBackground: true,
  });
}
await browser.close();
