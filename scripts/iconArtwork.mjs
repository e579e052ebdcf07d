// The app's mark as SVG: the outline of src/components/illustrations/Vessel.tsx, with heavier
// strokes that stay legible at 20 points.
const MARK_WIDTH = 80;
const MARK_HEIGHT = 132;
const GLASS =
  'M33 37v7c0 9-27 14-27 37v38a10 10 0 0 0 10 10h48a10 10 0 0 0 10-10V81c0-23-27-28-27-37v-7z';
const AIRLOCK = 'M40 28V9a4.5 4.5 0 0 1 9 0v7a4.5 4.5 0 0 0 9 0V3';
const WINE = 'M0 70q20-5 40 0t40 0v62H0z';
const BUBBLES = `
  <circle cx="41" cy="85" r="2.6"/><circle cx="58" cy="95" r="2"/>
  <circle cx="32" cy="106" r="3.2"/><circle cx="52" cy="113" r="4"/>`;

function drawVessel({ glassColor, corkColor, wineFill, bubbleColor, strokeWidth }) {
  return `
    <clipPath id="glass"><path d="${GLASS}"/></clipPath>
    <path d="${WINE}" fill="${wineFill}" clip-path="url(#glass)"/>
    <g fill="${bubbleColor}">${BUBBLES}</g>
    <g fill="none" stroke="${glassColor}" stroke-width="${strokeWidth}" stroke-linecap="round">
      <path d="${GLASS}"/><path d="${AIRLOCK}"/>
    </g>
    <rect x="29" y="27" width="22" height="12" rx="3" fill="${corkColor}"/>`;
}

export const COLOR_MARK = `
  <linearGradient id="wine" x2="0" y2="1">
    <stop stop-color="#F0566F"/><stop offset="1" stop-color="#B02C4E"/>
  </linearGradient>
  <path d="${GLASS}" fill="#FFFFFF" fill-opacity="0.12"/>
  ${drawVessel({ glassColor: '#FCFBFF', corkColor: '#E0B583', wineFill: 'url(#wine)', bubbleColor: '#FFFFFFB3', strokeWidth: 3.6 })}
  <path d="M16 108V86" stroke="#FFFFFF80" stroke-width="3.6" stroke-linecap="round"/>`;

/** White on transparent. Android uses only its alpha channel. */
export const SILHOUETTE_MARK = `
  <mask id="silhouette">
    ${drawVessel({ glassColor: 'white', corkColor: 'white', wineFill: 'white', bubbleColor: 'black', strokeWidth: 5 })}
  </mask>
  <rect width="${MARK_WIDTH}" height="${MARK_HEIGHT}" fill="white" mask="url(#silhouette)"/>`;

/**
 * Returns a square SVG. `markScale` is the mark's height as a fraction of the side. A background is
 * drawn when `cornerRadius`, a percentage of the side, is given.
 */
export function drawIcon({ mark = '', markScale = 1, cornerRadius }) {
  const scale = (100 * markScale) / MARK_HEIGHT;
  const background = `
    <radialGradient id="background" cy="0.2" r="0.95">
      <stop stop-color="#7A2C9A"/><stop offset="1" stop-color="#27142F"/>
    </radialGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#background)"/>`;
  return `
    <svg viewBox="0 0 100 100">
      ${cornerRadius === undefined ? '' : background}
      <g transform="translate(50 50) scale(${scale}) translate(${-MARK_WIDTH / 2} ${-MARK_HEIGHT / 2})">${mark}</g>
    </svg>`;
}
