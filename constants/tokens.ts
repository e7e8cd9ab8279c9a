/** Design tokens. `tailwind.config.ts` turns them into classes; code reads them directly. */

export const colors = {
  background: '#FAF6EF',
  surface: '#FFFFFF',
  'surface-tinted': '#FEF6E7',
  'surface-sunken': '#F0E9DB',
  foreground: '#1F1A14',
  muted: '#6B6358',
  primary: '#F8B04A',
  'primary-light': '#FBD9A0',
  'primary-subtle': '#FDEFD6',
  'primary-strong': '#8A5200',
  border: '#EFE9DE',
  'border-strong': '#8B8273',
  success: '#12683C',
  'success-subtle': '#DCF3E5',
  danger: '#B3261E',
  'danger-subtle': '#FBE6E3',
  'inverse-muted': '#CFC8BC',
  'inverse-raised': '#3D3832',
} as const;

export type ColorToken = keyof typeof colors;

export const serviceColors = [
  '#2F7D6B',
  '#6B5BC4',
  '#C2573A',
  '#2F6FB0',
  '#B0437A',
  '#5F7A1F',
  '#9A6A12',
  '#56627A',
] as const;

export const fontFamilies = {
  'poppins-regular': 'Poppins-Regular',
  'poppins-medium': 'Poppins-Medium',
  'poppins-semibold': 'Poppins-SemiBold',
  'poppins-bold': 'Poppins-Bold',
} as const;

export const fontSizes = {
  display: { size: 44, lineHeight: 56 },
  title: { size: 24, lineHeight: 32 },
  subtitle: { size: 20, lineHeight: 28 },
  heading: { size: 17, lineHeight: 24 },
  body: { size: 15, lineHeight: 22 },
  secondary: { size: 13, lineHeight: 18 },
  caption: { size: 11, lineHeight: 15 },
} as const;

export const radii = { tile: 12, control: 14, card: 18, sheet: 24 } as const;

/** Values for the `boxShadow` style, which draws the same on iOS, Android and the web. */
export const shadows = {
  card: '0 4px 12px rgba(0, 0, 0, 0.06)',
  bar: '0 -4px 12px rgba(0, 0, 0, 0.06)',
} as const;
