import sharp from 'sharp';

const WIDTH = 1200;
const HEIGHT = 900;

/** Lit segments a-g of each digit. The pictures use no text, so they need no installed font. */
const DIGIT_SEGMENTS = [
  'abcdef',
  'bc',
  'abdeg',
  'abcdg',
  'bcfg',
  'acdfg',
  'acdefg',
  'abc',
  'abcdefg',
  'abcdfg',
];
const SEGMENT_PATHS = {
  a: 'M12 0h36',
  b: 'M60 11v30',
  c: 'M60 63v30',
  d: 'M12 104h36',
  e: 'M0 63v30',
  f: 'M0 11v30',
  g: 'M12 52h36',
};

const REEL_SYMBOLS = [
  '<path d="M-75-65h150v35L10 70h-60L15-22h-90z" fill="#e5233d" stroke="#7d0c1c" stroke-width="7"/>',
  '<path d="M-62 42q18-18 18-55a44 44 0 0 1 88 0q0 37 18 55zM-14 48a14 14 0 0 0 28 0z" fill="#f7bd27" stroke="#a8730a" stroke-width="6"/>',
  '<path d="M-34 24Q-20-40 20-58Q14-10 36 26" fill="none" stroke="#2c8a3d" stroke-width="8"/><g fill="#d81e4a"><circle cx="-34" cy="30" r="30"/><circle cx="36" cy="34" r="30"/></g>',
  `<g fill="#7b3fd1" stroke="#4a1f8c" stroke-width="4">${[
    [-40, -32],
    [0, -32],
    [40, -32],
    [-20, 4],
    [20, 4],
    [0, 40],
  ]
    .map(([x, y]) => `<circle cx="${x}" cy="${y}" r="22"/>`)
    .join('')}</g>`,
];

function drawDigits(digits: string, x: number, y: number, scale: number, color: string): string {
  const paths = Array.from(digits).flatMap((digit, index) =>
    Object.entries(SEGMENT_PATHS).map(
      ([name, path]) =>
        `<path transform="translate(${index * 92})" d="${path}" opacity="${DIGIT_SEGMENTS[Number(digit)].includes(name) ? 1 : 0.07}"/>`,
    ),
  );
  return `<g transform="translate(${x} ${y}) scale(${scale}) skewX(-6)" stroke="${color}" stroke-width="13" stroke-linecap="round">${paths.join('')}</g>`;
}

function drawPanel(color: string): string {
  return `<rect x="130" y="130" width="940" height="640" rx="44" fill="#0d0a14" stroke="${color}" stroke-width="10"/>`;
}

/** `symbolIndexes` holds the middle symbol of each reel. */
export function drawReels(symbolIndexes: number[]): string {
  const reels = symbolIndexes.map((symbolIndex, reelIndex) => {
    const symbols = [-1, 0, 1].map((row) => {
      const symbol = REEL_SYMBOLS.at((symbolIndex + row * (reelIndex + 1)) % REEL_SYMBOLS.length);
      return `<g transform="translate(130 ${270 + row * 180})">${symbol}</g>`;
    });
    return `<g transform="translate(${180 + reelIndex * 290} 180)"><rect width="260" height="540" rx="18" fill="#f6f1e7"/>${symbols.join('')}<rect width="260" height="540" rx="18" fill="url(#shade)"/></g>`;
  });
  return drawPanel('#f7bd27') + reels.join('');
}

export function drawDataCounter(games: number, big: number, reg: number): string {
  return (
    drawPanel('#4b3d66') +
    drawDigits(String(big), 250, 210, 1.9, '#ff4d5e') +
    drawDigits(String(reg), 680, 210, 1.9, '#45de9d') +
    drawDigits(String(games), 330, 510, 1.7, '#ffd45e')
  );
}

export function drawDiffGraph(diffs: number[]): string {
  const points = diffs.map((diff, index) => `${200 + (index * 800) / (diffs.length - 1)},${570 - diff / 5}`);
  const gridLines = [210, 330, 450, 570, 690].map(
    (y) => `<path d="M200 ${y}h800" stroke="#30253f" stroke-width="4"/>`,
  );
  return `${drawPanel('#4b3d66')}${gridLines.join('')}<polyline points="${points.join(' ')}" fill="none" stroke="#5fd4ff" stroke-width="12" stroke-linejoin="round"/>`;
}

export function drawLotteryTicket(ticketNumber: number): string {
  const bars = Array.from(
    { length: 28 },
    (_, index) => `<rect x="${380 + index * 16}" y="640" width="${4 + ((index * index) % 9)}" height="80"/>`,
  );
  return `<g transform="rotate(-6 600 450)"><rect x="320" y="120" width="560" height="660" rx="18" fill="#f6f1e7"/><rect x="320" y="170" width="560" height="70" fill="#ff4f81"/>${drawDigits(String(ticketNumber).padStart(3, '0'), 400, 330, 1.7, '#211830')}<path d="M320 590h560" stroke="#9d8eab" stroke-width="4" stroke-dasharray="14"/>${bars.join('')}</g>`;
}

export function renderPicture(content: string, hue: number): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <radialGradient id="glow" r="0.8"><stop stop-color="hsl(${hue}, 70%, 42%)"/><stop offset="1" stop-color="hsl(${hue}, 60%, 10%)"/></radialGradient>
    <linearGradient id="shade" x2="0" y2="1"><stop stop-opacity="0.6"/><stop offset="0.3" stop-opacity="0"/><stop offset="0.7" stop-opacity="0"/><stop offset="1" stop-opacity="0.6"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#glow)"/>${content}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}
