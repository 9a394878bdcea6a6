const SEVEN = '<text y="34" font-size="96" fill="crimson">7</text>';
const BAR =
  '<rect x="-52" y="-24" width="104" height="48" rx="8"/><text y="13" font-size="36" fill="white">BAR</text>';
const BELL = '<path d="M-38 26q8-62 38-62t38 62z" fill="goldenrod"/><circle cy="30" r="9" fill="goldenrod"/>';

const reels = [
  [BELL, SEVEN, BAR],
  [BAR, SEVEN, BELL],
  [SEVEN, BAR, BELL],
].map(
  (symbols, reelIndex) => `<g transform="translate(${132 + reelIndex * 168} 300)">
    <rect x="-72" y="-150" width="144" height="300" rx="10" fill="ivory"/>
    ${symbols.map((symbol, rowIndex) => `<g transform="translate(0 ${(rowIndex - 1) * 98})">${symbol}</g>`).join('')}
  </g>`,
);

export const SAMPLE_REELS_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600" viewBox="0 0 600 600"
  font-family="sans-serif" font-weight="bold" text-anchor="middle">
  <rect width="600" height="600" fill="midnightblue"/><rect x="42" y="132" width="516" height="336" rx="20"/>
  ${reels.join('')}<text x="300" y="545" font-size="32" fill="slateblue">SAMPLE</text>
</svg>`;

export const SAMPLE_REELS_URI = `data:image/svg+xml;base64,${btoa(SAMPLE_REELS_SVG)}`;
