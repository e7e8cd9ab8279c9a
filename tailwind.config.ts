import type { Config } from 'tailwindcss';

import { colors, fontFamilies, fontSizes, radii } from './constants/tokens';

function mapValues<Input, Output>(
  record: Record<string, Input>,
  convert: (value: Input) => Output,
): Record<string, Output> {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, convert(value)]));
}

export default {
  content: {
    relative: true,
    // Tailwind watches the fixed prefix of each pattern, so none may start at the repository root.
    files: ['app', 'components', 'dev', 'services'].map(
      (directory) => `./${directory}/**/*.{ts,tsx}`,
    ),
  },
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors,
      fontFamily: mapValues(fontFamilies, (family) => [family, 'sans-serif']),
      fontSize: mapValues(fontSizes, ({ size, lineHeight }): [string, string] => [
        `${size}px`,
        `${lineHeight}px`,
      ]),
      borderRadius: mapValues(radii, (radius) => `${radius}px`),
    },
  },
} satisfies Config;
