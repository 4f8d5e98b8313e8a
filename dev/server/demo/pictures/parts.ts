// Pieces of the demo's pictures, as SVG for a canvas of 1200 by 900.

export const times = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

export const placed = (x: number, y: number, scale: number, shapes: string, turn = 0) =>
  `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">${shapes}</g>`;

export function wash(colours: string[], top: number, bottom: number) {
  const stops = colours.map(
    (colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
  );
  return `<linearGradient id="wash${top}" x2="0" y2="1">${stops.join('')}</linearGradient>
    <rect y="${top}" width="1200" height="${bottom - top}" fill="url(#wash${top})"/>`;
}

export const glow = (x: number, y: number, radius: number, colour: string) =>
  times(
    4,
    (ring) =>
      `<circle cx="${x}" cy="${y}" r="${radius * (1 + ring * 0.45)}" fill="${colour}" opacity="${ring ? 0.13 : 1}"/>`,
  );

export const hills = (far: string, near: string) => `
  <path d="M0 400l130-70 90 30 150-95 110 20 120 95 170-25 140-70 130 55 160-20v190H0z" fill="${far}"/>
  <path d="M0 430q160-60 340 0t400 5 460-25v110H0z" fill="${near}"/>`;

export const acacia = (colour: string) => `<g fill="${colour}">
  <path d="M-8 0l3-80-60-70h12l53 52 45-62h12L7-78 9 0z"/>
  <path d="M-140-145q30-45 90-40 50-35 110-5 60 0 80 38-140 22-280 7z"/></g>`;

export const ball = `<ellipse cx="16" cy="24" rx="52" ry="46" fill="#000" opacity=".2"/>
  <circle r="50" fill="#BBD52F"/><circle cx="-4" cy="-5" r="43" fill="#DFF45A"/>
  <path d="M-34-36q34 36 0 72M34-36q-34 36 0 72" fill="none" stroke="#fff" stroke-width="5"/>`;

export function racket(face: string, rim: string) {
  const outline = 'M0-250c150 0 180 170 75 275l-55 85h-40l-55-85C-180-80-150-250 0-250z';
  const holes = times(49, (hole) => {
    const [x, y] = [(hole % 7) - 3, Math.floor(hole / 7) - 3];
    return x * x + y * y < 11 ? `<circle cx="${x * 26}" cy="${y * 28 - 112}" r="7"/>` : '';
  });
  return `<path d="${outline}M-20 110h40v150h-40z" transform="translate(16 18)" opacity=".2"/>
    <path d="${outline}" fill="${face}" stroke="${rim}" stroke-width="13" stroke-linejoin="round"/>
    <g fill="${rim}">${holes}<path d="M-36 26h72L0 82z"/></g>
    <rect x="-22" y="108" width="44" height="150" rx="10" fill="#F6FAFB"/>
    <path d="${times(6, (turn) => `M-22 ${136 + turn * 21}l44-12`)}" stroke="#B9C8CB" stroke-width="3"/>`;
}

const LIMBS = {
  ready: {
    arms: 'M-26-160l-26 44 22 20M26-160l34 36 26-24',
    legs: 'M-14-80l-22 40-6 40M14-80l24 38 2 42',
    hand: [100, -170],
  },
  smash: {
    arms: 'M-26-162l-34-26-14-40M26-162l30-34-6-44',
    legs: 'M-14-80l-8 42-4 38M14-80l20 36 32 14',
    hand: [46, -268],
  },
} as const;

function player(shirt: string, pose: keyof typeof LIMBS) {
  const { arms, legs, hand } = LIMBS[pose];
  return `<ellipse rx="62" ry="11" cy="6" opacity=".22"/>
    <path d="${arms}${legs}" fill="none" stroke="#5B3622" stroke-width="17" stroke-linecap="round" stroke-linejoin="round"/>
    <path d="M-28-104h56l9 46-32 6-5-22-5 22-32-6z" fill="#F6FAFB"/>
    <path d="M-36-166q36-20 72 0l-6 70h-60z" fill="${shirt}"/>
    <circle cy="-200" r="21" fill="#5B3622"/><path d="M-22-200a22 24 0 0 1 44 0q-22-14-44 0z" fill="#1A1210"/>
    <ellipse cx="${hand[0]}" cy="${hand[1]}" rx="21" ry="25" fill="#12262B" stroke="${shirt}" stroke-width="5"/>`;
}

/** A court seen from behind one baseline, with a rally going on. */
export const rally = (turf: string, frame: string, shirts: [string, string]) => `
  <path d="M350 500h500l450 400H-100z" fill="${turf}"/>
  <path d="M318 530h564M10 812h1180M600 530v282" stroke="#fff" stroke-width="5" opacity=".85"/>
  <g fill="#fff" fill-opacity=".13" stroke="${frame}" stroke-width="5">
    <path d="M350 500V385h500v115zM350 385L-100 520v380l450-400M850 385l450 135v380L850 500"/>
    <path d="${times(4, (pane) => `M${450 + pane * 100} 385v115`)}M260 412v168M150 445v233M20 484v309M940 412v168M1050 445v233M1180 484v309"/>
  </g>
  ${placed(480, 560, 0.48, player(shirts[0], 'ready'))}${placed(715, 572, 0.52, player(shirts[0], 'ready'))}
  <path d="M208 566h784v62H208z" fill="#0A1D21" opacity=".3"/>
  <path d="${times(57, (cord) => `M${208 + cord * 14} 566v62`)}${times(5, (cord) => `M208 ${576 + cord * 13}h784`)}" stroke="#0A1D21" opacity=".6" stroke-width="1.5"/>
  <path d="M208 566h784" stroke="#fff" stroke-width="7"/>
  ${placed(350, 800, 1.05, player(shirts[1], 'ready'))}${placed(830, 770, 1, player(shirts[1], 'smash'))}
  <circle cx="800" cy="440" r="11" fill="#DFF45A"/>`;

export const floodlight = `<path d="M0 0v330" stroke="#0A1D21" stroke-width="9"/>
  ${glow(0, 0, 26, '#FFF8DC')}<rect x="-42" y="-15" width="84" height="30" rx="6" fill="#FFF8DC"/>`;

export const trophy = `<path d="M-110-230c-120-20-90 130 20 130M110-230c120-20 90 130-20 130" fill="none" stroke="#E0A526" stroke-width="20"/>
  <path d="M-125-270h250c0 130-30 210-105 235v70l55 35H-75l55-35v-70c-75-25-105-105-105-235z" fill="#F7C948"/>
  <path d="M-90-245c0 80 15 140 45 170" fill="none" stroke="#FFF1B8" stroke-width="14" stroke-linecap="round"/>
  <path d="M0-215l16 36 39 4-29 26 8 39-34-20-34 20 8-39-29-26 39-4z" fill="#FFF1B8"/>
  <rect x="-115" y="70" width="230" height="95" rx="10" fill="#4A2C1C"/><rect x="-60" y="98" width="120" height="38" rx="4" fill="#F7C948"/>`;
