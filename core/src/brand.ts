// The colours and the mark that the app and the pay page share. Expo's config reads the JSON too.
import palette from './palette.json' with { type: 'json' };

export { palette };

export const statusColours = {
  good: { ink: '#17683B', fill: '#DFF4E6' },
  waiting: { ink: '#845200', fill: '#FFF1D6' },
  bad: { ink: '#B3261E', fill: '#FDE4E1' },
  neutral: { ink: '#4A5F64', fill: '#EAF0F1' },
  brand: { ink: palette.deep, fill: palette.mist },
} as const;

/** A padel ball rising like the sun, drawn for a deep teal ground. */
export const markSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 128 80" fill="none" stroke-linecap="round">
<path d="M26 64a38 38 0 0 1 76 0z" fill="${palette.ball}"/>
<path d="M39 36c9 7 13 17 13 28M89 36c-9 7-13 17-13 28" stroke="${palette.deep}" stroke-width="3.5"/>
<path d="M64 4v12M38 10l5 10M90 10l-5 10M18 26l9 7M110 26l-9 7M6 49l11 3M122 49l-11 3" stroke="${palette.ball}" stroke-width="5"/>
<path d="M4 73h120" stroke="${palette.card}" stroke-width="5"/>
</svg>`;
