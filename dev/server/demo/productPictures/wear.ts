import { times } from '../pictures/parts';
import { shadow } from './studio';

export const shoe = `${shadow(200, 310, 175)}
  <g transform="rotate(7 200 220)">
    <path d="M66 132c24 8 50 10 76-6l20 40-80 20z" fill="#21164D"/>
    <path d="M136 150c-4-30 6-46 24-42l26 40z" fill="#8F7BE0"/>
    <path id="upper" d="M48 246c-8-36 2-72 8-106 2-14 14-16 22-6 22 30 52 30 80-4 34 30 76 54 122 66 46 10 70 24 72 56z" fill="#44308F"/>
    <clipPath id="leather"><use href="#upper"/></clipPath>
    <g clip-path="url(#leather)">
      <path d="M30 170c44 6 68 36 74 84H30zM300 190c-18 18-22 40-18 66h90v-66z" fill="#2E2069"/>
      <path d="M128 218a19 19 0 0 1 38 0z" fill="#D9F24B"/><path d="M124 226h46" stroke="#fff" stroke-width="4"/>
      ${times(12, (dot) => `<circle cx="${236 + (dot % 4) * 11}" cy="${216 + Math.floor(dot / 4) * 9}" r="1.8" fill="#B9ACF0"/>`)}
      <rect x="40" y="110" width="320" height="150" fill="url(#sphere)" opacity=".5"/>
    </g>
    ${times(5, (lace) => `<path d="M${174 + lace * 19} ${140 + lace * 12.5 - lace * lace * 0.4}l-15 17" stroke="#fff" stroke-width="6"/>`)}
    <path d="M46 268h300c-6 14-22 18-44 18H62q-16 0-16-18z" fill="#E8A35C"/>
    <path d="M44 236c60 8 130 16 200 14 50 0 84-2 110-10 6 22-10 36-48 36H60c-16 0-20-18-16-40z" fill="#fff"/>
    <path d="M60 258c30 4 60 6 96 6" fill="none" stroke="#CFC4F5" stroke-width="4"/>
  </g>`;

export const shirt = `${shadow(200, 350, 130)}
  <path d="M160 72h80v44h-80z" fill="#0B4650"/>
  <path id="shirt" d="M160 70c10 34 70 34 80 0l52 18c14 6 36 44 52 80l-50 24-16-30c-4 56-2 112 4 166-54 10-110 10-164 0 6-54 8-110 4-166l-16 30-50-24c16-36 38-74 52-80z" fill="#14707C"/>
  <clipPath id="cloth"><use href="#shirt"/></clipPath>
  <g clip-path="url(#cloth)">
    <path d="M110 282l180-70v130H110z" fill="#0B4650"/>
    <path d="M110 270l180-70M54 160l56 27M346 160l-56 27" stroke="#D9F24B" stroke-width="7"/>
    <path d="M122 162c4-36 14-64 30-88M278 162c-4-36-14-64-30-88" fill="none" stroke="#0B4650" stroke-width="2"/>
    <rect x="50" y="60" width="300" height="290" fill="url(#sphere)" opacity=".5"/>
  </g>
  <path d="M160 72c10 34 70 34 80 0" fill="none" stroke="#fff" stroke-width="6"/>
  <path d="M226 148a13 13 0 0 1 26 0z" fill="#D9F24B"/><path d="M223 154h32" stroke="#fff" stroke-width="3"/>`;

export const cap = `${shadow(200, 304, 170)}
  <ellipse cx="172" cy="106" rx="13" ry="7" fill="#B8441A"/>
  <path id="crown" d="M66 246c-8-84 36-138 106-138 64 0 102 46 106 116-70 0-130 34-212 22z" fill="#E8632B"/>
  <path d="M66 246c-8-84 36-138 106-138 64 0 102 46 106 116-70 0-130 34-212 22z" fill="url(#sphere)" opacity=".7"/>
  <path d="M172 108c-20 36-22 86-14 134M172 108c-50 22-74 76-70 138" fill="none" stroke="#B8441A" stroke-width="2"/>
  <path d="M150 246c40-12 84-28 128-24 36 10 66 30 80 56-30-4-54 14-90 14-44 0-72-36-118-46z" fill="#12262B"/>
  <path d="M190 248c34 14 50 32 80 32 26 0 44-12 66-13" fill="none" stroke="#566B70" stroke-width="2" stroke-dasharray="4 5"/>
  <g transform="rotate(-8 220 190)">
    <path d="M200 190a20 20 0 0 1 40 0z" fill="#fff"/><path d="M196 198h48" stroke="#fff" stroke-width="4"/>
  </g>
  <circle cx="138" cy="168" r="3" fill="#7C2C0F"/><circle cx="196" cy="140" r="3" fill="#7C2C0F"/>`;
