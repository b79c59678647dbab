import { createCanvas } from '@napi-rs/canvas';
import { seededRandom } from '../bench/sample/random';

/** A made-up camera photo, as JPEG bytes. Like a hedge, it is all fine detail and compresses badly. */
export function samplePhoto(seed: number): Buffer {
  const { between } = seededRandom(seed);
  const canvas = createCanvas(2400, 1800);
  const pen = canvas.getContext('2d');
  for (let x = 0; x < canvas.width; x += 12) {
    for (let y = 0; y < canvas.height; y += 12) {
      pen.fillStyle = `rgb(${between(20, 160)}, ${between(70, 230)}, ${between(10, 120)})`;
      pen.fillRect(x, y, 12, 12);
    }
  }
  return canvas.toBuffer('image/jpeg', 70);
}
