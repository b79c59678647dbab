import { createCanvas } from '@napi-rs/canvas';

/** A made-up logo with a transparent background, as PNG bytes. */
export function sampleLogo(): Buffer {
  const canvas = createCanvas(1000, 1000);
  const pen = canvas.getContext('2d');
  pen.fillStyle = '#1c3f77';
  pen.roundRect(0, 0, 1000, 1000, 220);
  pen.fill();
  pen.fillStyle = '#ffffff';
  pen.beginPath();
  pen.moveTo(500, 150);
  pen.arc(500, 600, 240, -Math.PI / 5.6, Math.PI + Math.PI / 5.6);
  pen.fill();
  return canvas.toBuffer('image/png');
}
