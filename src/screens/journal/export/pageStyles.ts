import { type Colors, dark, light } from '@/theme/colors';

const USED = [
  'card',
  'cardBorder',
  'hero',
  'onHero',
  'onHeroMuted',
  'accent',
  'primary',
  'text',
  'muted',
] as const;

const variables = (colors: Colors) => USED.map((name) => `--${name}: ${colors[name]};`).join(' ');

/** The app's look on a screen, light or dark, and dark ink on white paper. */
export const PAGE_STYLES = `
:root { ${variables(light)} color-scheme: light dark; }
@media screen and (prefers-color-scheme: dark) { :root { ${variables(dark)} } }
* { box-sizing: border-box; }
body { margin: 0 auto; padding: 24px 20px 48px; max-width: 680px; background: var(--card); color: var(--text);
  font: 1rem/1.5 Inter, system-ui, -apple-system, "Segoe UI", Roboto, sans-serif; overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%; }
h1, h2, h3, p, figure { margin: 0; }
h1, h2, h3, .words, .note, .total { font-family: "Iowan Old Style", Charter, Georgia, serif; }
svg, img { display: block; }
.cover { padding: 48px 24px; border-radius: 22px; background: var(--hero); color: var(--onHero); text-align: center; }
h1 { margin-bottom: 16px; font-size: 2.5rem; line-height: 1.15; text-wrap: balance; }
.cover p { color: var(--onHeroMuted); }
.wall { display: grid; grid-template-columns: repeat(var(--across), 1fr); align-items: start; gap: 6px;
  max-width: 420px; margin: 40px auto 24px; }
.cover .total { color: var(--accent); font-size: 1.5rem; font-weight: 700; }
nav { margin-top: 16px; }
nav p { display: flex; flex-wrap: wrap; align-items: center; gap: 6px; margin-top: 6px; }
nav b { width: 3em; }
nav a { min-width: 44px; padding: 10px 12px; border: 1px solid var(--cardBorder); border-radius: 22px;
  background: var(--card); color: var(--primary); font-size: 0.875rem; font-weight: 600; text-align: center; text-decoration: none; }
h2 { margin-top: 56px; padding-bottom: 12px; border-bottom: 2px solid; color: var(--primary); font-size: 2rem; font-weight: 400; }
section { margin-top: 36px; }
h3 { font-size: 1.375rem; line-height: 1.3; }
article + article { margin-top: 16px; padding-top: 12px; border-top: 1px solid var(--cardBorder); }
.mood { display: flex; align-items: center; gap: 6px; margin-top: 4px; color: var(--primary); font-size: 0.8125rem; font-weight: 600; }
.mood svg { width: 18px; fill: none; stroke: currentColor; stroke-width: 1.5; stroke-linecap: round; stroke-linejoin: round; }
.words, .note { white-space: pre-wrap; unicode-bidi: plaintext; text-align: start; }
.words { margin-top: 10px; font-size: 1.125rem; line-height: 1.6; }
.photos { margin-right: -8px; orphans: 1; widows: 1; }
figure { display: inline-block; margin: 8px 8px 0 0; vertical-align: top; }
img { max-width: 100%; max-height: 236px; border-radius: 8px; }
@media screen { article figure:only-child img { max-height: 440px; } }
.missing { padding: 32px 16px; border: 1px dashed; border-radius: 8px; }
.things { margin-top: 16px; font-weight: 600; }
.things svg { max-width: 400px; margin-top: 4px; }
.thing { margin-top: 8px; font-size: 0.875rem; }
.thing img { max-height: 150px; }
.note { color: var(--muted); font-size: 0.9375rem; font-style: italic; }
.things, .missing, figcaption, footer { color: var(--muted); font-size: 0.8125rem; }
footer { margin-top: 40px; text-align: center; }
@page { margin: 20mm 24mm 22mm; @bottom-center { content: counter(page); color: ${light.muted}; font: 9pt sans-serif; } }
@page :first { @bottom-center { content: none; } }
@media print {
  :root { color-scheme: light; }
  body { max-width: 150mm; padding: 0; background: none; orphans: 3; widows: 3; }
  .cover { padding: 12vh 0 0; background: none; color: var(--text); break-after: page; }
  .cover p { color: var(--muted); }
  .cover .total { color: var(--primary); }
  .wall { max-width: 45vh; }
  nav { display: none; }
  h2:first-child { margin-top: 0; }
  h2, h3, .mood:not(:last-child), .things:not(:last-child) { break-after: avoid; }
  .things, .thing { break-inside: avoid; }
  .words { font-size: 12pt; }
  img { max-height: 55mm; }
  footer { break-before: avoid; }
}`;
