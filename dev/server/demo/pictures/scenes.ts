import sharp from 'sharp';
import {
  acacia,
  ball,
  floodlight,
  glow,
  hills,
  placed,
  racket,
  rally,
  times,
  trophy,
  wash,
} from './parts';

const CONFETTI = ['#DFF45A', '#FF8A5B', '#FFFFFF', '#7FD6E0'];

/** Spreads things about as if by chance, and the same way every time. */
const scatter = (index: number, range: number) => (index * index * 37 + index * 211) % range;

const SCENES = {
  sunset: `${wash(['#4B3F8F', '#E8698A', '#FFC46B'], 0, 460)}${glow(660, 330, 78, '#FFF1C2')}
    ${hills('#A0507E', '#63386F')}${wash(['#3C2C55', '#241D3D'], 495, 900)}
    ${placed(150, 470, 1.25, acacia('#241D3D'))}${placed(1080, 470, 0.85, acacia('#241D3D'))}
    ${rally('#23739A', '#1C1733', ['#FFD166', '#FF7A59'])}`,
  morning: `${wash(['#5DB7E8', '#DDF3F7'], 0, 460)}${glow(230, 140, 54, '#FFFBE0')}
    <path d="M720 170h300a45 45 0 0 0-70-45 70 70 0 0 0-130-10 60 60 0 0 0-100 55z" fill="#fff"/>
    ${hills('#8DBDB0', '#5C9E6B')}${wash(['#C98B5A', '#B06F42'], 495, 900)}
    ${placed(1050, 480, 1.2, acacia('#2F6B46'))}${placed(110, 470, 0.8, acacia('#2F6B46'))}
    ${rally('#1B8492', '#12262B', ['#F25F8B', '#FFD166'])}`,
  floodlit: `${wash(['#060F2B', '#1C4370'], 0, 500)}
    ${times(60, (star) => `<circle cx="${scatter(star, 1199)}" cy="${scatter(star, 307)}" r="${1 + (star % 2)}" fill="#fff" opacity=".7"/>`)}
    ${hills('#16335A', '#0E2444')}${wash(['#0A1A30', '#081222'], 495, 900)}
    ${placed(230, 200, 1.15, floodlight)}${placed(970, 200, 1.15, floodlight)}
    ${rally('#2277D4', '#060F1F', ['#FF8A5B', '#DFF45A'])}
    <path d="M230 200L900 900H60z" fill="#FFF8DC" opacity=".1"/><path d="M970 200L1140 900H300z" fill="#FFF8DC" opacity=".1"/>`,
  lake: `${wash(['#6FB1D8', '#FBD3B0', '#FFB067'], 0, 510)}${glow(600, 350, 66, '#FFF6D8')}
    ${hills('#B990A8', '#8A7CA3')}${wash(['#F3B58B', '#3F93AE', '#17607D'], 490, 900)}
    ${times(11, (wave) => `<rect x="${560 - wave * 9 - scatter(wave, 47)}" y="${505 + wave * 28}" width="${120 + wave * 18}" height="7" rx="4" fill="#FFF1C2" opacity="${0.85 - wave * 0.06}"/>`)}
    <g fill="#15303F"><path d="M690 640q130 26 280-6-24 46-140 46t-140-40zM842 650l6-62h24l10 62z"/><circle cx="860" cy="572" r="14"/>
    <path d="M0 760q260 10 520 140H0z"/></g><path d="M830 580l80 120" stroke="#15303F" stroke-width="6"/>
    ${placed(170, 800, 2.1, acacia('#15303F'))}`,
  kit: `${wash(['#2A86C9', '#1B64A3'], 0, 900)}
    <path d="M-20 760L1220 520M760 610l70 310" stroke="#fff" stroke-width="26" opacity=".9"/>
    ${placed(560, 430, 1.35, racket('#FF7A45', '#12262B'), 24)}
    ${placed(790, 720, 1, ball)}${placed(330, 330, 1, ball, 40)}${placed(930, 600, 1, ball, -20)}`,
  trophy: `${wash(['#0B4650', '#14707C'], 0, 900)}${glow(600, 420, 190, '#1B8492')}
    ${times(70, (piece) => placed(scatter(piece, 1193), scatter(piece, 661), 1, `<rect width="20" height="9" fill="${CONFETTI[piece % 4]}"/>`, piece * 47))}
    ${wash(['#F6FAFB', '#CFE3E6'], 700, 900)}${placed(600, 540, 1.35, trophy)}
    ${placed(370, 750, 0.9, ball)}${placed(850, 770, 0.9, ball, 25)}`,
};
export type Scene = keyof typeof SCENES;

export const drawScene = (scene: Scene): Promise<Buffer> =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720" viewBox="0 0 1200 900">${SCENES[scene]}</svg>`,
    ),
  )
    .jpeg({ quality: 92 })
    .toBuffer();
