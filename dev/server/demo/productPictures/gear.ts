import { times } from '../pictures/parts';
import { shadow } from './studio';

const HEADS = {
  round:
    'M0-150c56 0 90 40 90 90 0 44-26 70-50 92C24 46 13 58 12 80h-24c-1-22-12-34-28-48-24-22-50-48-50-92 0-50 34-90 90-90z',
  teardrop:
    'M0-152c60 0 90 30 90 76 0 46-30 80-52 106C24 46 13 58 12 80h-24c-1-22-12-34-26-50-22-26-52-60-52-106 0-46 30-76 90-76z',
};
const THROAT = 'M-22 26q22 7 44 0L0 58z';

const holes = times(49, (index) => {
  const [column, row] = [(index % 7) - 3, Math.floor(index / 7) - 3];
  if (Math.hypot(column, row) > 3.3) return '';
  return `<circle cx="${column * 17}" cy="${row * 17 - 68}" r="4.2" fill="#fff" stroke="#000" stroke-opacity=".3"/>`;
});

export function racket(shape: keyof typeof HEADS, face: string, accent: string, frame: string) {
  const head = `d="${HEADS[shape]}${THROAT}" fill-rule="evenodd"`;
  return `${shadow(190, 358, 120)}
    <g transform="translate(206 190) rotate(28) scale(.98)">
      <clipPath id="face"><path ${head} clip-rule="evenodd"/></clipPath>
      <path d="M0 160c10 22 60 6 70-12s-40-8-70 12" fill="none" stroke="${frame}" stroke-width="3"/>
      <path ${head} fill="${face}"/>
      <g clip-path="url(#face)" fill="${accent}">
        <path d="M-100-8 100-118v34L-100 26z"/><path d="M-100-26 100-136v8L-100-18z" opacity=".7"/>
      </g>
      <path ${head} fill="url(#sphere)" stroke="${frame}" stroke-width="7"/>
      ${holes}
      <rect x="-14" y="76" width="28" height="80" rx="5" fill="#F7F7F4"/>
      ${times(6, (turn) => `<path d="M-13 ${96 + turn * 11}l26-8" stroke="#C5CBCC" stroke-width="1.5"/>`)}
      <rect x="-14" y="76" width="28" height="80" rx="5" fill="url(#cylinder)"/>
      <path d="M-12 78h24M-13 157h26" stroke="${frame}" stroke-width="9"/>
    </g>`;
}

const ball = (x: number, y: number, radius: number, turn: number) => `
  <g transform="translate(${x} ${y}) scale(${radius / 40})">
    <circle r="40" fill="#D9F24B"/>
    <path d="M-27-28c20 14 20 42 0 56M27-28c-20 14-20 42 0 56" transform="rotate(${turn})"
      fill="none" stroke="#FCFFE9" stroke-width="3.5"/>
    <circle r="40" fill="url(#sphere)"/>
  </g>`;

export const tubeOfBalls = `${shadow(160, 338, 90)}${shadow(276, 340, 62)}
  ${times(3, (index) => ball(160, 122 + index * 84, 42, 25 + index * 50))}
  <rect x="112" y="66" width="96" height="272" rx="12" fill="#fff" fill-opacity=".14" stroke="#fff" stroke-opacity=".5" stroke-width="2"/>
  <path d="M112 226l96-34v62l-96 34z" fill="#E8632B"/><path d="M112 218l96-34v4l-96 34z" fill="#fff"/>
  ${times(3, (index) => `<circle cx="${138 + index * 22}" cy="${248 - index * 8}" r="7" fill="#fff"/>`)}
  <rect x="112" y="66" width="96" height="272" rx="12" fill="url(#cylinder)"/>
  <rect x="107" y="54" width="106" height="22" rx="6" fill="#E8632B"/>
  <rect x="107" y="54" width="106" height="22" rx="6" fill="url(#cylinder)"/>
  ${ball(272, 296, 44, -30)}`;

export const boxOfBalls = `${shadow(200, 322, 180)}
  ${times(3, (index) => ball(138 + index * 62, 132, 34, index * 55))}
  ${times(4, (index) => ball(107 + index * 62, 176, 34, 30 + index * 40))}
  <path d="M64 188h272l-10 122q-1 10-11 10H85q-10 0-11-10z" fill="#14707C"/>
  <path d="M69 250l264-30-3 40-258 30z" fill="#0B4650"/>
  <rect x="58" y="182" width="284" height="20" rx="6" fill="#0B4650"/>
  <circle cx="200" cy="256" r="34" fill="#fff"/>${ball(200, 256, 26, 35)}`;

const roll = (x: number, y: number, colour: string) => `
  <g transform="translate(${x} ${y})">
    <circle cx="10" r="62" fill="${colour}"/><circle cx="10" r="62" opacity=".22"/>
    <circle r="62" fill="${colour}"/>
    ${times(5, (turn) => `<circle r="${26 + turn * 7.4}" fill="none" stroke="#000" stroke-opacity=".14" stroke-width="1.4"/>`)}
    <circle r="62" fill="url(#sphere)" opacity=".6"/>
    <circle r="17" fill="#12262B" stroke="#fff" stroke-width="4"/>
  </g>`;

export const overgrips = `${shadow(204, 322, 170)}
  <path d="M262 317h92" stroke="#14707C" stroke-width="7"/>
  ${roll(130, 258, '#E8632B')}${roll(262, 258, '#14707C')}${roll(196, 150, '#FBFBF8')}`;

export const racketBag = `${shadow(200, 312, 185)}
  <path d="M140 160c0-86 104-86 104-14" fill="none" stroke="#12262B" stroke-width="9"/>
  <path d="M172 96q24-10 46 4" fill="none" stroke="#D9F24B" stroke-width="14"/>
  <path id="bag" d="M44 226c0-34 22-48 56-58l128-36c78-22 128 20 128 88v48c0 26-14 40-40 40H80c-24 0-36-14-36-38z" fill="#14707C"/>
  <clipPath id="cloth"><use href="#bag"/></clipPath>
  <g clip-path="url(#cloth)">
    <path d="M282 110c-26 60-26 140 0 210h90V110z" fill="#0B4650"/>
    <path d="M282 110c-26 60-26 140 0 210" fill="none" stroke="#D9F24B" stroke-width="4"/>
    <rect y="286" width="400" height="30" fill="#12262B"/>
    <path d="M40 212c30-22 110-36 190-60 60-16 104 4 124 40" fill="none" stroke="#E3F4F6" stroke-width="3" stroke-dasharray="1 5"/>
    <rect x="44" y="120" width="312" height="190" fill="url(#sphere)" opacity=".6"/>
  </g>
  <rect x="92" y="216" width="136" height="58" rx="14" fill="#0B4650"/>
  <path d="M106 232h108m-14 0v16" stroke="#D9F24B" stroke-width="4"/>
  <path d="M290 236a20 20 0 0 1 40 0z" fill="#D9F24B"/><path d="M286 244h48" stroke="#fff" stroke-width="4"/>`;
