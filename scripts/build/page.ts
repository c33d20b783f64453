// The page that the web app starts in, with its fonts, icons and manifest.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { shell } from '../../app/src/localization/en/shell';
import { colors, COLUMN_WIDTH, radii } from '../../app/src/theme/tokens';
import { GENERATED, PUBLIC } from '../paths';
import { cutWebFonts } from './fonts';

const DESCRIPTION = 'Spin a wheel, alone or together, to settle what to eat.';
const ICON_SIZES = [48, 180, 192, 512];

const iconUrl = (size: number): string => `/icon-${size}.png`;

const MANIFEST = {
  id: '/',
  name: shell.appName,
  short_name: shell.appName,
  description: DESCRIPTION,
  start_url: '/',
  display: 'standalone',
  orientation: 'portrait',
  theme_color: colors.primary,
  background_color: colors.primary,
  // The mark keeps to the middle 80%, so the same picture may be cropped to any shape.
  icons: [192, 512].flatMap((size) =>
    ['any', 'maskable'].map((purpose) => ({
      src: iconUrl(size),
      sizes: `${size}x${size}`,
      type: 'image/png',
      purpose,
    }))
  ),
};

/** The outline of a tab, which needs no request, and lies under the app until that has drawn. */
const FRAME = `<div id="frame" aria-hidden="true"><b>${shell.appName}</b><div><i></i></div><nav></nav></div>`;

const STYLES = `
html,body,#root{height:100%;margin:0}
body{overflow:hidden;overscroll-behavior:none;background:${colors.line}}
#root{display:flex}
#root:not(:empty)+#frame{display:none}
#frame{position:fixed;inset:0;display:flex;flex-direction:column;max-width:${COLUMN_WIDTH}px;margin:auto;background:linear-gradient(${colors.primary} 40%,${colors.surface} 40%)}
#frame b{padding:calc(env(safe-area-inset-top) + 28px) 16px 28px;font:700 1.375rem/1.75rem system-ui,sans-serif;color:${colors.onDark}}
#frame div{flex:1;overflow:hidden;border-radius:${radii.sheet}px ${radii.sheet}px 0 0;background:${colors.surface}}
#frame i{display:block;width:min(64%,30vh);aspect-ratio:1;margin:100px auto;border-radius:50%;background:repeating-conic-gradient(${colors.surfaceDim} 0 45deg,${colors.line} 0 90deg)}
#frame nav{height:calc(62px + max(env(safe-area-inset-bottom),10px));border-radius:${radii.sheet}px ${radii.sheet}px 0 0;background:${colors.ink}}
@media (prefers-reduced-motion:no-preference){#frame i{animation:frame 8s linear infinite}}
@keyframes frame{to{transform:rotate(1turn)}}`;

const pageWith = (fontFaces: string): string => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<meta name="description" content="${DESCRIPTION}">
<meta name="theme-color" content="${colors.primary}">
<title>${shell.appName}</title>
<link rel="manifest" href="/manifest.webmanifest">
<link rel="icon" href="${iconUrl(48)}">
<link rel="apple-touch-icon" href="${iconUrl(180)}">
<style>${fontFaces}${STYLES}</style>
</head>
<body>
<div id="root" role="main"></div>${FRAME}
<noscript><p style="position:fixed;inset:45% 0 auto;text-align:center">${shell.appName} needs JavaScript.</p></noscript>
</body>
</html>
`;

export async function writePage(): Promise<void> {
  await writeFile(path.join(PUBLIC, 'index.html'), pageWith(await cutWebFonts()));
  await writeFile(path.join(PUBLIC, 'manifest.webmanifest'), JSON.stringify(MANIFEST));
  for (const size of ICON_SIZES) {
    await sharp(path.join(GENERATED, 'icon.png'))
      .resize(size)
      .png({ palette: true })
      .toFile(path.join(PUBLIC, iconUrl(size)));
  }
}
