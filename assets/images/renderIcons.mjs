// Renders the PNG files in this directory from icon.svg: node assets/images/renderIcons.mjs
import { Resvg } from '@resvg/resvg-js';
import { readFileSync, writeFileSync } from 'node:fs';

// The values in icon.svg.
const OUTLINE_COLOR = '#B8431A';
const GLASS_COLOR = '#FFC963';
const VIEW_BOX_SIZE = 100;

/** Android uses only the alpha channel of these icons. */
const SILHOUETTE = { outlineColor: '#FFFFFF', glassColor: 'none' };

/** Keeps the artwork inside the central 66 of 108 dp, which no launcher mask clips. */
const ADAPTIVE_ICON_MARGIN = 25;

const ICONS = {
  'icon.png': { background: '#FFF5E1' },
  'adaptive-icon.png': { margin: ADAPTIVE_ICON_MARGIN },
  'monochrome-icon.png': { ...SILHOUETTE, margin: ADAPTIVE_ICON_MARGIN },
  'notification-icon.png': { ...SILHOUETTE, margin: -10, pixelSize: 96 },
  'splash-light.png': {},
  'splash-dark.png': { outlineColor: '#FFA726', glassColor: 'none' },
};

/** `margin` is in view box units; a negative one enlarges the artwork. */
function renderIcon(sourceSvg, options) {
  const {
    outlineColor = OUTLINE_COLOR,
    glassColor = GLASS_COLOR,
    margin = 0,
    pixelSize = 1024,
    background,
  } = options;
  const size = VIEW_BOX_SIZE + 2 * margin;
  const svg = sourceSvg
    .replace(/viewBox="[^"]+"/, `viewBox="${-margin} ${-margin} ${size} ${size}"`)
    .replaceAll(OUTLINE_COLOR, outlineColor)
    .replaceAll(GLASS_COLOR, glassColor);
  return new Resvg(svg, { background, fitTo: { mode: 'width', value: pixelSize } })
    .render()
    .asPng();
}

const sourceSvg = readFileSync(new URL('icon.svg', import.meta.url), 'utf8');
for (const [fileName, options] of Object.entries(ICONS)) {
  writeFileSync(new URL(fileName, import.meta.url), renderIcon(sourceSvg, options));
}
