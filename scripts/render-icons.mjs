// Renders every PNG icon from assets/artwork/. Requires rsvg-convert, which is part of librsvg.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const CANVAS_SIZE = 1024;
const TILE_RADIUS = 230;
// An adaptive icon is 108 dp wide, and only its central circle of 66 dp is never masked.
const ADAPTIVE_SCALE = 0.6;
// The safe zone of a maskable web icon is its central circle of 80%.
const MASKABLE_SCALE = 0.78;

/** An icon without `cornerRadius` has no background. */
const ICONS = {
  'assets/icon.png': { size: 1024, cornerRadius: 0 },
  'assets/icon-dark.png': { size: 1024 },
  'assets/adaptive-background.png': { size: 432, cornerRadius: 0, artwork: null },
  'assets/adaptive-foreground.png': { size: 432, scale: ADAPTIVE_SCALE },
  'assets/adaptive-monochrome.png': { size: 432, scale: ADAPTIVE_SCALE, artwork: 'silhouette' },
  'assets/notification-icon.png': { size: 96, scale: 1.25, artwork: 'silhouette' },
  'assets/splash-icon.png': { size: 512, cornerRadius: TILE_RADIUS },
  'assets/favicon.png': { size: 48, cornerRadius: TILE_RADIUS, scale: 1.1 },
  'public/icons/icon-192.png': { size: 192, cornerRadius: TILE_RADIUS },
  'public/icons/icon-512.png': { size: 512, cornerRadius: TILE_RADIUS },
  'public/icons/icon-maskable-512.png': { size: 512, cornerRadius: 0, scale: MASKABLE_SCALE },
};

const readArtwork = (name) => readFileSync(`assets/artwork/${name}.svg`, 'utf8');

function composeSvg({ cornerRadius, scale = 1, artwork = 'mark' }) {
  const offset = (CANVAS_SIZE * (1 - scale)) / 2;
  const background = `
    <clipPath id="tile"><rect width="100%" height="100%" rx="${cornerRadius}"/></clipPath>
    <g clip-path="url(#tile)">${readArtwork('background')}</g>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">
    ${cornerRadius === undefined ? '' : background}
    <g transform="translate(${offset} ${offset}) scale(${scale})">${artwork ? readArtwork(artwork) : ''}</g>
  </svg>`;
}

for (const [outputPath, icon] of Object.entries(ICONS)) {
  execFileSync('rsvg-convert', [`--width=${icon.size}`, `--output=${outputPath}`], {
    input: composeSvg(icon),
  });
}
