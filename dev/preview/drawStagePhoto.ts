import {range} from 'es-toolkit/math';
import {Dice} from '../sample/Dice';

/** A made-up concert photo, as the address of an SVG picture. */
export function drawStagePhoto(seed: number): string {
  const dice = new Dice(seed);
  const hue = (seed * 53) % 360;
  const beams = range(7).map(index => {
    const foot = dice.between(-100, 1100);
    return `<path d="M${60 + index * 180} -10L${foot} 1200h220z" fill="hsl(${hue + 40} 100% 90%)" opacity=".2"/>`;
  });
  const crowd = range(26).map(index => {
    const [x, y] = [index * 48, dice.between(1010, 1080)];
    const arm = dice.chance(40)
      ? `<path d="M${x + 30} 1100l${dice.between(-30, 30)} -190" stroke-width="18"/>`
      : '';
    return `<circle cx="${x}" cy="${y}" r="32"/><rect x="${x - 50}" y="${y + 24}" width="100" height="260" rx="36"/>${arm}`;
  });
  const picture = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1200">
    <radialGradient id="haze" cy=".3" r=".9">
      <stop stop-color="hsl(${hue + 20} 85% 58%)"/><stop offset="1" stop-color="hsl(${hue - 50} 70% 14%)"/>
    </radialGradient>
    <rect width="1200" height="1200" fill="url(#haze)"/>${beams.join('')}
    <g fill="#07080c" stroke="#07080c" stroke-linecap="round">${crowd.join('')}</g>
  </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(picture)}`;
}
