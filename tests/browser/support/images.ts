// These functions use `page` only for its canvas.

export function inspectImage(page, png) {
  return page.evaluate(async (url) => {
    const bitmap = await createImageBitmap(await (await fetch(url)).blob());
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const { data } = context.getImageData(0, 0, bitmap.width, bitmap.height);
    const alphaValues = data.filter((_, index) => index % 4 === 3);
    return { width: bitmap.width, isOpaque: alphaValues.every((alpha) => alpha === 255) };
  }, toDataUrl(png));
}

/** `quality` is from 0 to 1. */
export async function convertToJpeg(page, png, options) {
  const jpeg = await page.evaluate(
    async ({ url, width, quality }) => {
      const bitmap = await createImageBitmap(await (await fetch(url)).blob(), {
        resizeWidth: width,
      });
      const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
      canvas.getContext('2d').drawImage(bitmap, 0, 0);
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      return new Uint8Array(await blob.arrayBuffer());
    },
    { url: toDataUrl(png), ...options },
  );
  return Buffer.from(jpeg);
}

function toDataUrl(png) {
  return `data:image/png;base64,${png.toString('base64')}`;
}
