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
body { margin: 0 auto; padding: 24px 16px 48px; max-width: 720px; background: var(--page); color: var(--text);
  font: 1rem/1.55 Inter, system-ui, -apple-system, "Segoe UI", Roboto, sans-serif; -webkit-text-size-adjust: 100%; }
h1, h2, h3, p { margin: 0; }
svg { display: block; }
.cover { padding: 28px 24px; border-radius: 22px; background: var(--hero); color: var(--onHero); }
h1 { font-size: 2rem; line-height: 1.2; letter-spacing: -0.02em; }
.cover p { margin-top: 6px; color: var(--onHeroMuted); }
.cover .tiles { margin-top: 20px; }
.cover .total { margin-top: 12px; color: var(--accent); font-size: 1.375rem; font-weight: 700; line-height: 1.3; }
nav { margin-top: 16px; }
nav p { display: flex; flex-wrap: wrap; align-items: center; gap: 6px; margin-top: 6px; }
nav b { width: 3em; }
nav a { min-width: 44px; padding: 10px 12px; border: 1px solid var(--cardBorder); border-radius: 22px;
  background: var(--card); color: var(--primary); font-size: 0.875rem; font-weight: 600; text-align: center; text-decoration: none; }
h2 { margin-top: 32px; color: var(--muted); font-size: 0.8125rem; letter-spacing: 0.08em; text-transform: uppercase; }
article { margin-top: 12px; padding: 16px 20px; border: 1px solid var(--cardBorder); border-radius: 16px; background: var(--card); }
article header { display: flex; flex-wrap: wrap; align-items: center; gap: 4px 12px; }
h3 { flex: 1 1 auto; font-size: 1rem; }
.mood, .other, .things, footer { color: var(--muted); font-size: 0.875rem; }
.mood { display: flex; align-items: center; gap: 6px; color: var(--primary); font-weight: 600; }
.mood svg { width: 22px; fill: none; stroke: currentColor; stroke-width: 1.5; stroke-linecap: round; stroke-linejoin: round; }
.things { display: flex; flex-wrap: wrap; align-items: center; gap: 4px 10px; margin-top: 6px; }
.tiles { max-width: 100%; }
.words { margin-top: 10px; white-space: pre-wrap; overflow-wrap: anywhere; unicode-bidi: plaintext; text-align: start; }
.photos { display: flex; flex-wrap: wrap; align-items: flex-start; gap: 8px; margin-top: 12px; }
.photos > * { max-width: calc(50% - 4px); max-height: 420px; border-radius: 12px; }
.photos > img:only-child { max-width: 100%; }
.missing { width: 50%; padding: 40px 12px; border: 1px dashed var(--muted); color: var(--muted); font-size: 0.875rem; text-align: center; }
.day-photos { display: grid; grid-template-columns: repeat(auto-fill, minmax(130px, 1fr)); gap: 8px; margin-top: 12px; }
figure { margin: 0; break-inside: avoid; }
figure img, figure .missing { display: block; width: 100%; border-radius: 12px; }
figcaption { margin-top: 2px; color: var(--muted); font-size: 0.8125rem; overflow-wrap: anywhere; }
footer { margin-top: 32px; text-align: center; }
@page { margin: 18mm 16mm 20mm; @bottom-center { content: counter(page); color: ${light.muted}; font: 9pt sans-serif; } }
@media print {
  :root { color-scheme: light; }
  body { max-width: none; padding: 0; background: none; font-size: 11pt; orphans: 3; widows: 3; }
  .cover { padding: 55mm 0 0; background: none; color: var(--text); text-align: center; break-after: page; }
  .cover p { color: var(--muted); }
  .cover .tiles { max-width: 130mm; margin: 16mm auto 8mm; }
  .cover .total { color: var(--primary); }
  nav { display: none; }
  h2 { margin-top: 10mm; color: var(--primary); break-after: avoid; }
  article { margin-top: 4mm; padding: 4mm 0 0; border-width: 1px 0 0; border-radius: 0; background: none; }
  article header, .things { break-inside: avoid; break-after: avoid; }
  .short { break-inside: avoid; }
  .photos > * { max-height: 65mm; break-inside: avoid; }
  footer { break-before: avoid; }
}`;
