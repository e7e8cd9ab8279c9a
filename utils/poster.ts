import QRCode from 'qrcode';

import { colors } from '@/constants/tokens';
import { escapeHtml } from '@/utils/html';
import { removeScheme } from '@/utils/links';

interface PosterContent {
  language: string;
  name: string;
  profession: string;
  headline: string;
  instruction: string;
  bookingUrl: string;
  contactLines: string[];
}

// Printers leave out backgrounds, so the color is in borders. The sizes fit A4 and US Letter.
const STYLES = `
  @page { margin: 12mm; }
  body { margin: 0; color: ${colors.foreground}; text-align: center; overflow-wrap: anywhere;
    font-family: "Avenir Next", Roboto, "Helvetica Neue", Arial, sans-serif; }
  main { box-sizing: border-box; min-height: 236mm; padding: 10mm; display: flex;
    flex-direction: column; align-items: center; justify-content: space-around; gap: 4mm;
    border: 3mm solid ${colors.primary}; border-radius: 12mm; }
  h1, h2, p { margin: 0; }
  h1 { font-size: 28pt; line-height: 1.2; }
  h2 { margin-bottom: 2mm; font-size: 24pt; line-height: 1.2; color: ${colors['primary-strong']}; }
  p { font-size: 15pt; line-height: 1.4; color: ${colors.muted}; }
  svg { width: 95mm; max-width: 100%; }
  .link { font-weight: 600; color: ${colors.foreground}; }
  footer p { font-size: 12pt; white-space: pre-line; }
`;

/** A self-contained page to print, with `bookingUrl` as a vector QR code. */
export async function renderPoster(content: PosterContent): Promise<string> {
  const qrCodeSvg = await QRCode.toString(content.bookingUrl, { type: 'svg' });
  const contactHtml = content.contactLines.map((line) => `<p>${escapeHtml(line)}</p>`).join('');
  return `<!doctype html>
<html lang="${escapeHtml(content.language)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(content.name)}</title>
<style>${STYLES}</style>
</head>
<body>
<main>
<header><h1>${escapeHtml(content.name)}</h1><p>${escapeHtml(content.profession)}</p></header>
<section>
<h2>${escapeHtml(content.headline)}</h2>
<p>${escapeHtml(content.instruction)}</p>
${qrCodeSvg}
<p class="link">${escapeHtml(removeScheme(content.bookingUrl))}</p>
</section>
<footer>${contactHtml}</footer>
</main>
</body>
</html>`;
}
