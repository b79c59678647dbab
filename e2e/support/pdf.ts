import { createCanvas } from '@napi-rs/canvas';

/** What a PDF holds, as its reader would find it. */
export async function readPdf(bytes: Buffer) {
  const { getDocument, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = await Promise.all(
    Array.from({ length: pdf.numPages }, async (_, index) => {
      const page = await pdf.getPage(index + 1);
      const { width, height } = page.getViewport({ scale: 1 });
      const items = (await page.getTextContent()).items.filter((item) => 'str' in item);
      const { fnArray } = await page.getOperatorList();
      return {
        width,
        height,
        items,
        text: items.map((item) => item.str + (item.hasEOL ? '\n' : '')).join(''),
        images: fnArray.filter((operation) => operation === OPS.paintImageXObject).length,
        async render(scale = 2) {
          const viewport = page.getViewport({ scale });
          const canvas = createCanvas(viewport.width, viewport.height);
          await page.render({ canvas: canvas as never, viewport }).promise;
          return canvas;
        },
      };
    }),
  );
  return {
    pages,
    text: pages.map((page) => page.text).join('\n'),
    images: pages.reduce((count, page) => count + page.images, 0),
  };
}
