const stroke = (path: string, colour: string, width: number): string =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

const STRAP = "M 290 470 C 230 110 970 110 910 470";
const TORN_STRAP = "M 290 470 C 255 250 450 190 610 200 M 910 470 C 945 340 930 250 830 150";
const FRAYS =
  "M 636 176 l 52 -12 M 644 192 l 66 4 M 644 208 l 44 14 M 636 224 l 58 26 " +
  "M 822 118 l -22 -44 M 806 126 l -46 -34 M 798 144 l -52 -12";
const LENS_CRACK =
  "M 448 506 l -26 -22 -14 -18 M 448 506 l 14 -34 -4 -26 M 448 506 l 44 -14 34 -16 " +
  "M 448 506 l 40 30 46 22 M 448 506 l 8 52 -10 42 M 448 506 l -34 24 -22 26 " +
  "M 422 484 l 40 -12 30 20 -4 44 -32 22 -42 -28 z";
const SHELL_CRACK = "M 838 420 l -52 8 -24 -22 -48 4 M 838 420 l 10 58 28 26 -6 52";
const SCUFFS = "M 700 388 l 120 14 M 730 402 l 104 16 M 760 380 l 70 8 M 330 640 l 90 26";

const stain = (x: number, y: number, size: number): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${size}" ry="${size * 0.7}" fill="#dfe9ea" fill-opacity=".5" stroke="#8a6a3a" stroke-opacity=".7" stroke-width="5" filter="url(#ragged)"/>`;

const marks = {
  cracked_lens: stroke(LENS_CRACK, "#eef6f8", 3),
  broken_strap: stroke(FRAYS, "#3a4146", 6),
  crushed_shell:
    `<path d="M 800 362 l 38 58 30 -6 22 40 44 8 q -6 -96 -134 -100" fill="#15181a"/>` +
    stroke(SHELL_CRACK, "#15181a", 5),
  water_damage: stain(470, 540, 70) + stain(740, 510, 62) + stain(850, 650, 110),
  scuffs: stroke(SCUFFS, "#6d7478", 3),
};

export type Damage = keyof typeof marks;

const lens = (x: number): string =>
  `<circle cx="${x}" cy="522" r="88" fill="url(#glass)" stroke="#454d52" stroke-width="14"/>` +
  stroke(`M ${x + 22} 462 a 64 64 0 0 1 40 44`, "#ffffff66", 8);

/** A headset on a workbench, seen from the wearer's side. */
export function headsetSvg(damage: Damage): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <radialGradient id="bench"><stop stop-color="#d9bd93"/><stop offset="1" stop-color="#a07d52"/></radialGradient>
    <radialGradient id="glass" cx=".4" cy=".35"><stop stop-color="#4f8296"/><stop offset="1" stop-color="#0b1a24"/></radialGradient>
    <linearGradient id="shell" x2="0" y2="1"><stop stop-color="#f7f8f8"/><stop offset="1" stop-color="#b9c1c5"/></linearGradient>
    <pattern id="grain" width="1200" height="46" patternUnits="userSpaceOnUse">${stroke("M 0 12 q 300 22 600 4 t 600 -4 M 0 36 q 500 -12 1200 0", "#5c402022", 3)}</pattern>
    <radialGradient id="shadow"><stop offset=".6" stop-opacity=".55"/><stop offset="1" stop-opacity="0"/></radialGradient>
    <filter id="ragged" x="-30%" y="-30%" width="160%" height="160%"><feTurbulence baseFrequency=".02"/><feDisplacementMap in="SourceGraphic" scale="30"/></filter>
    <rect width="1200" height="900" fill="url(#bench)"/>
    <rect width="1200" height="900" fill="url(#grain)"/>
    <g transform="rotate(-6 600 450)">
      <ellipse cx="612" cy="570" rx="410" ry="190" fill="url(#shadow)"/>
      ${stroke(damage === "broken_strap" ? TORN_STRAP : STRAP, "#3a4146", 64)}
      <rect x="265" y="360" width="670" height="330" rx="130" fill="url(#shell)"/>
      <path d="M 430 412 h 340 q 115 0 115 115 t -115 115 h -90 q -35 0 -50 -45 q -30 -60 -60 0 q -15 45 -50 45 h -90 q -115 0 -115 -115 t 115 -115" fill="#14181b" stroke="#2c3236" stroke-width="30"/>
      ${lens(465)}${lens(735)}${marks[damage]}
    </g>
  </svg>`;
}
