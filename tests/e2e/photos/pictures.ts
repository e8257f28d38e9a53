/** Red, green, blue and yellow quarters, in reading order. */
export async function drawJpeg(page, width, height) {
  const address = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const pen = canvas.getContext('2d');
      const [across, down] = [size.width / 2, size.height / 2];
      ['#f00', '#0f0', '#00f', '#ff0'].forEach((color, place) => {
        pen.fillStyle = color;
        pen.fillRect((place % 2) * across, (place >> 1) * down, across, down);
      });
      return canvas.toDataURL('image/jpeg');
    },
    { width, height },
  );
  return Buffer.from(address.split(',')[1], 'base64');
}

const hex = (...parts) => Buffer.from(parts.join('').replaceAll(' ', ''), 'hex');

/** 51° 30′ 26″ as Exif stores it. */
export const LATITUDE = hex('00000033 00000001 0000001e 00000001 0000001a 00000001');

/** Adds what a phone held upright would: "turn a quarter clockwise", and where it was. */
export function withExif(jpeg) {
  const exif = Buffer.concat([
    Buffer.from('Exif\0\0'),
    hex(
      '4d4d 002a 00000008',
      // Orientation 6, and the GPS directory at byte 38.
      '0002  0112 0003 00000001 00060000  8825 0004 00000001 00000026  00000000',
      // North, and the latitude at byte 68.
      '0002  0001 0002 00000002 4e000000  0002 0005 00000003 00000044  00000000',
    ),
    LATITUDE,
  ]);
  const header = hex('ffe1', (exif.length + 2).toString(16).padStart(4, '0'));
  return Buffer.concat([jpeg.subarray(0, 2), header, exif, jpeg.subarray(2)]);
}

/** The bytes, size and quarters of the picture that a slot shows full screen. */
export async function readShown(page, slot) {
  await page.getByTestId(`${slot}-view`).click();
  const { bytes, ...picture } = await page
    .getByTestId('photo-large')
    .locator('img')
    .evaluate(async ({ src }) => {
      const blob = await (await fetch(src)).blob();
      const bitmap = await createImageBitmap(blob);
      const { width, height } = bitmap;
      const pen = new OffscreenCanvas(width, height).getContext('2d');
      pen.drawImage(bitmap, 0, 0);
      const NAMES = { 100: 'red', '010': 'green', '001': 'blue', 110: 'yellow' };
      const quarters = [0, 1, 2, 3].map((place) => {
        const x = width * (0.25 + (place % 2) / 2);
        const y = height * (0.25 + (place >> 1) / 2);
        const channels = [...pen.getImageData(x, y, 1, 1).data.slice(0, 3)];
        return NAMES[channels.map((value) => value >> 7).join('')];
      });
      return { width, height, quarters, bytes: [...new Uint8Array(await blob.arrayBuffer())] };
    });
  await page.getByTestId('photo-close').click();
  return { ...picture, bytes: Buffer.from(bytes) };
}

export async function choose(page, slot, buffer, mimeType = 'image/jpeg') {
  const opening = page.waitForEvent('filechooser');
  await page.getByTestId(`${slot}-library`).click();
  await (await opening).setFiles({ name: 'picture', mimeType, buffer });
}
