/** Draws the app's icons and splash image from the mascot. */
import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { PALETTES } from '../src/theme';
import { MASCOT_SHAPES, MASCOT_STROKE } from '../src/ui/mascotShapes';

const { selection } = PALETTES.light;
const CENTRE = { x: 62, y: 60 };

interface Picture {
  /** The side of the square in the mascot's units, so a larger one leaves more margin. */
  side: number;
  /** The ground's corner radius as a part of its side. Without one there is no ground. */
  corner?: number;
  isOutline?: boolean;
}

function svgOf({ side, corner, isOutline }: Picture): string {
  const [x, y] = [CENTRE.x - side / 2, CENTRE.y - side / 2];
  const square = `x="${x}" y="${y}" width="${side}" height="${side}"`;
  const { stroke, strokeWidth } = MASCOT_STROKE;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${x} ${y} ${side} ${side}">`,
    corner === undefined ? '' : `<rect ${square} rx="${corner * side}" fill="${selection}"/>`,
    `<g stroke="${stroke}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round">`,
    ...MASCOT_SHAPES.map(({ d, fill }) => `<path d="${d}" fill="${isOutline ? 'none' : fill}"/>`),
    '</g></svg>\n',
  ].join('');
}

function writePng(path: string, pixels: number, picture: Picture) {
  const image = new Resvg(svgOf(picture), { fitTo: { mode: 'width', value: pixels } });
  writeFileSync(path, image.render().asPng());
}

writePng('assets/images/icon.png', 1024, { side: 150, corner: 0 });
writePng('assets/images/adaptive-icon.png', 1024, { side: 220 });
writePng('assets/images/adaptive-icon-monochrome.png', 1024, { side: 220, isOutline: true });
writePng('assets/images/splash.png', 1024, { side: 160, corner: 0.5 });
writePng('public/icons/icon-192.png', 192, { side: 150, corner: 0 });
writePng('public/icons/icon-512.png', 512, { side: 170, corner: 0 });
writeFileSync('public/icons/icon.svg', svgOf({ side: 128, corner: 0.25 }));
