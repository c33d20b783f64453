import { colors, COLUMN_WIDTH, fonts, MIN_TARGET, radii, typeScale } from '~/theme/tokens';

import { PAGE_ID } from './form';

function font(step: keyof typeof typeScale, face: keyof typeof fonts = 'regular'): string {
  const [size, lineHeight] = typeScale[step];
  const weight = { regular: 400, medium: 500, bold: 700 }[face];
  return `font: ${weight} ${size / 16}rem/${lineHeight / 16}rem ${fonts[face]}, system-ui, sans-serif;`;
}

/** Each rule is complete in itself, so that the app's stylesheet moves nothing when it arrives. */
export function stylesWith(patternUrl: string): string {
  const rules = {
    '': `position: fixed; inset: 0; z-index: 1; overflow-y: auto; background: ${colors.line};`,
    // The page's own outline of a tab would be laid out and animated unseen.
    '~ #frame': 'display: none;',
    '*': `box-sizing: border-box; margin: 0; padding: 0; border: 0; overflow-wrap: anywhere; font-synthesis: none;`,
    ':empty:is(p)': 'display: none;',
    ':focus-visible': `outline: 2px solid ${colors.ink}; outline-offset: 1px;`,
    ':is(a, button):active': 'opacity: 0.7;',
    '> div': `max-width: ${COLUMN_WIDTH}px; min-height: 100%; margin: auto; background: ${colors.surface}; color: ${colors.ink}; ${font('body')}`,
    header: `display: grid; justify-items: center; gap: 4px; padding: calc(32px + env(safe-area-inset-top)) 16px ${radii.sheet + 16}px; background: ${colors.primary} url(${patternUrl}) top/cover; color: ${colors.onDark}; text-align: center;`,
    'header img': `width: 80px; height: 80px; margin-bottom: 8px; padding: 12px; border-radius: 50%; background: ${colors.surface};`,
    p: font('small'),
    h1: font('display', 'bold'),
    h2: font('heading', 'bold'),
    '.body': `display: grid; gap: 12px; margin-top: -${radii.sheet}px; padding: 20px 16px 32px; border-radius: ${radii.sheet}px ${radii.sheet}px 0 0; background: ${colors.surface};`,
    '.muted': `color: ${colors.muted};`,
    '.centred': 'text-align: center;',
    input: `width: 100%; min-height: 50px; padding: 12px; border: 1px solid ${colors.muted}; border-radius: ${radii.field}px; background: none; color: inherit; ${font('body')}`,
    'input:focus-visible': `outline-offset: -1px;`,
    'input::placeholder': `color: ${colors.muted}; opacity: 1;`,
    '[role=alert]': `color: ${colors.primary};`,
    '.chips': 'display: flex; flex-wrap: wrap; gap: 6px;',
    ':is(a, button)': `display: flex; align-items: center; justify-content: center; gap: 6px; min-height: ${MIN_TARGET}px; padding: 4px 14px; border-radius: 25px; background: none; color: ${colors.primary}; text-align: center; text-decoration: none; cursor: pointer; touch-action: manipulation; ${font('small', 'bold')}`,
    '[aria-pressed]': `border: 1px solid ${colors.line}; color: inherit; ${font('small', 'medium')}`,
    '[aria-pressed=true]': `border-color: ${colors.primary}; background: ${colors.primaryTint};`,
    '[aria-pressed] img': 'width: 22px; height: 22px; margin-inline-start: -4px;',
    '.action': `min-height: 50px; margin-top: 8px; background: ${colors.primary}; color: ${colors.onDark}; ${font('body', 'bold')}`,
    '[aria-busy=true]::before': `content: ''; width: 18px; height: 18px; border: 2px solid; border-top-color: transparent; border-radius: 50%; animation: waiting 1s linear infinite;`,
  };
  const scoped = Object.entries(rules).map(([part, rule]) => `#${PAGE_ID} ${part}{${rule}}`);
  return `${scoped.join('')}@keyframes waiting{to{transform:rotate(1turn)}}`;
}
