import { markSvg, palette } from '@bwalo/core/brand';
import sharp from 'sharp';

const SIZE = 1024;

async function draw(name: string, markWidth: number, background: string) {
  const input = await sharp(Buffer.from(markSvg), { density: 600 }).resize(markWidth).toBuffer();
  await sharp({ create: { width: SIZE, height: SIZE, channels: 4, background } })
    .composite([{ input }])
    .png({ palette: true })
    .toFile(`mobile/assets/${name}`);
}

await draw('icon.png', 760, palette.deep);
// Android crops an adaptive icon to its middle two thirds.
await draw('mark.png', 520, 'transparent');
