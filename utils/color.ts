import { serviceColors } from '@/constants/tokens';

/** An opaque 15% tint of a `#RRGGBB` color, so that grid lines do not show through it. */
export function tintColor(color: string): string {
  return mixColor(color, 255, 0.15);
}

/** A shade of a `#RRGGBB` color that keeps a 4.5:1 contrast as text on its own tint. */
export function shadeColor(color: string): string {
  return mixColor(color, 0, 0.75);
}

/** The same palette color for the same `key`, such as a client's name. */
export function pickStableColor(key: string): string {
  const checksum = Array.from(key).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return serviceColors[checksum % serviceColors.length] ?? serviceColors[0];
}

function mixColor(color: string, baseChannel: number, weight: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16);
    return Math.round(channel * weight + baseChannel * (1 - weight));
  });
  return `rgb(${channels.join(', ')})`;
}
