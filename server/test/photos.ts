import sharp from 'sharp';

export const plain = (width = 640, height = 480, background = '#1B8492') =>
  sharp({ create: { width, height, channels: 3, background } });

/** The hardest thing there is to compress. */
export const noise = (width: number, height: number) =>
  sharp({
    create: { width, height, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 60 } },
  });

/** Red above blue once upright, stored as a phone stores it: on its side, with where it was taken. */
export async function sidewaysPhonePhoto() {
  const top = await plain(1200, 1800, 'red').png().toBuffer();
  return plain(2400, 1800, 'blue')
    .composite([{ input: top, gravity: 'west' }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Make: 'PhoneMaker' },
      IFD3: {
        GPSLatitudeRef: 'S',
        GPSLatitude: '13/1 55/1 25/1',
        GPSLongitudeRef: 'E',
        GPSLongitude: '33/1 47/1 57/1',
      },
    })
    .jpeg()
    .toBuffer();
}

export const transparentPng = () =>
  sharp({ create: { width: 300, height: 200, channels: 4, background: '#00000000' } })
    .png()
    .toBuffer();

export const renamedPdf = async () =>
  Buffer.from('%PDF-1.7\n1 0 obj<</Type/Catalog>>endobj\n%%EOF');

export const cutInHalf = (bytes: Buffer) => bytes.subarray(0, bytes.length / 2);

export const cutOffJpeg = async () => cutInHalf(await noise(800, 600).jpeg().toBuffer());

export const jpegOfMegabytes = async (megabytes: number) =>
  Buffer.concat([await plain().jpeg().toBuffer()], megabytes * 1024 * 1024);

export const sixtyMegapixels = () => plain(10_000, 6000).jpeg({ optimiseCoding: false }).toBuffer();

export const download = async (url: string) => Buffer.from(await (await fetch(url)).arrayBuffer());

const PURE_COLOURS = { '1,0,0': 'red', '0,0,1': 'blue', '1,1,1': 'white', '0,0,0': 'black' };

/** The colours of the first pixel and of the last. */
export async function topAndBottomOf(bytes: Buffer) {
  const pixels = await sharp(bytes).toColourspace('srgb').removeAlpha().raw().toBuffer();
  return [pixels.subarray(0, 3), pixels.subarray(-3)].map(
    (pixel) => PURE_COLOURS[pixel.map((value) => Math.round(value / 255)).join()],
  );
}
