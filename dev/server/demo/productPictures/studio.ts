import sharp from 'sharp';

/** The two ends of a backdrop's gradient. */
const GROUNDS = {
  peach: ['#FFF0DF', '#F9CFA4'],
  aqua: ['#E8F7F9', '#B2DFE5'],
  lilac: ['#F1EDFE', '#CFC4F5'],
  mint: ['#EBF9EC', '#BAE3BF'],
  rose: ['#FEEDF1', '#F6C0CE'],
  sand: ['#FDF8DD', '#EFDF94'],
  deep: ['#17717D', '#08363E'],
} as const;
export type Ground = keyof typeof GROUNDS;

export const shadow = (x: number, y: number, radius: number) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radius}" ry="${radius / 7}" fill="url(#shadow)"/>`;

/** A drawing seen from closer, around one of its points. */
export const closeUp = (drawing: string, x: number, y: number) =>
  `<g transform="translate(200 200) scale(1.8) translate(${-x} ${-y})">${drawing}</g>`;

/** Renders a 400-unit drawing as a JPEG. `#sphere` and `#cylinder` shade whatever they cover. */
export function photograph(drawing: string, ground: Ground): Promise<Buffer> {
  const [centre, edge] = GROUNDS[ground];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="720" viewBox="0 0 400 400">
    <radialGradient id="ground" cy=".42" r=".75">
      <stop stop-color="${centre}"/><stop offset="1" stop-color="${edge}"/>
    </radialGradient>
    <radialGradient id="shadow">
      <stop stop-opacity=".3"/><stop offset="1" stop-opacity="0"/>
    </radialGradient>
    <radialGradient id="sphere" cx=".35" cy=".3" r=".8">
      <stop stop-color="#fff" stop-opacity=".4"/><stop offset=".45" stop-color="#fff" stop-opacity="0"/>
      <stop offset=".46" stop-opacity="0"/><stop offset="1" stop-opacity=".3"/>
    </radialGradient>
    <linearGradient id="cylinder">
      <stop stop-opacity=".16"/><stop offset=".15" stop-opacity="0"/>
      <stop offset=".16" stop-color="#fff" stop-opacity="0"/><stop offset=".3" stop-color="#fff" stop-opacity=".22"/>
      <stop offset=".55" stop-color="#fff" stop-opacity="0"/>
      <stop offset=".56" stop-opacity="0"/><stop offset="1" stop-opacity=".24"/>
    </linearGradient>
    <rect width="400" height="400" fill="url(#ground)"/>
    <g stroke-linecap="round" stroke-linejoin="round">${drawing}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
