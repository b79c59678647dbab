import { createCanvas, Path2D } from '@napi-rs/canvas';
import { writeFileSync } from 'node:fs';

/** Draws the app's mark, a hex nut with a tick for its hole, at each size that the stores want. */

const PLUM = '#6b2360';
const CREAM = '#f6f2ec';
const NUT = new Path2D('M-42 0L-21 -36.4H21L42 0L21 36.4H-21Z');
const TICK = new Path2D('M-19 1L-6 14L20 -14');

function draw(name: string, size: number, share: number, ink: string, ground?: string) {
  const canvas = createCanvas(size, size);
  const pen = canvas.getContext('2d');
  pen.save();
  pen.translate(size / 2, size / 2);
  pen.scale((size * share) / 100, (size * share) / 100);
  Object.assign(pen, {
    fillStyle: ink,
    strokeStyle: ink,
    lineWidth: 12,
    lineJoin: 'round',
    lineCap: 'round',
  });
  pen.fill(NUT);
  pen.stroke(NUT);
  pen.globalCompositeOperation = 'destination-out';
  pen.stroke(TICK);
  pen.restore();
  if (ground) {
    Object.assign(pen, { globalCompositeOperation: 'destination-over', fillStyle: ground });
    pen.fillRect(0, 0, size, size);
  }
  writeFileSync(`assets/${name}.png`, canvas.toBuffer('image/png'));
}

draw('icon', 1024, 0.72, CREAM, PLUM);
// Android crops an adaptive icon to its middle two thirds.
draw('adaptive-icon', 1024, 0.48, CREAM);
draw('notification-icon', 96, 1, '#ffffff');
draw('splash', 512, 0.66, PLUM);
draw('splash-dark', 512, 0.66, '#eab0df');
