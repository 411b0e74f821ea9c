import escapeHtml from 'escape-html';
import { formatShareCode } from '../../../src/course/api/sharing';
import { BRAND } from '../text/brand';
import type { Phrases } from '../text/en';

const LOGO = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 40" width="40" height="40" aria-hidden="true">
<rect width="40" height="40" rx="12" fill="${BRAND.amber}"/>
<path d="M20 9l10 5.5v11L20 31l-10-5.5v-11zM10 14.5L20 20l10-5.5M20 20v11" fill="none"
  stroke="${BRAND.night}" stroke-width="2.4" stroke-linejoin="round"/></svg>`;

const STYLE = `
* { box-sizing: border-box; margin: 0 }
body {
  min-height: 100vh; padding: 24px 16px; display: grid; place-content: center; gap: 24px;
  font: 16px/1.5 ${BRAND.font}; text-align: center; color: ${BRAND.white};
  background: ${BRAND.night} linear-gradient(${BRAND.indigo}, ${BRAND.night}, ${BRAND.slate});
}
header { display: flex; gap: 12px; align-items: center; justify-content: center; font-size: 28px; font-weight: 600 }
main {
  display: grid; gap: 16px; max-width: 400px; padding: 28px 20px;
  border: 2px solid #FFFFFF1F; border-radius: 22px; background: #FFFFFF0F;
}
h1 { font-size: 22px; line-height: 1.3; font-weight: 600; text-wrap: balance }
p { color: ${BRAND.mist} }
a {
  margin: 4px 0; padding: 14px; border-radius: 16px; font-size: 18px; font-weight: 600;
  color: inherit; text-decoration: none;
  background: ${BRAND.deepViolet} linear-gradient(135deg, ${BRAND.violet}, ${BRAND.deepViolet});
}
a:active { transform: scale(0.98) }
a:focus-visible { outline: 3px solid ${BRAND.amber}; outline-offset: 2px }
code {
  padding: 12px; border-radius: 12px; background: ${BRAND.slate}; color: ${BRAND.amber};
  font: 600 28px/1.3 ui-monospace, Menlo, Consolas, monospace; letter-spacing: 4px;
  -webkit-user-select: all; user-select: all;
}`;

function invitation(code: string, text: Phrases['linkPage']): string {
  return `<h1>${escapeHtml(text.heading)}</h1>
<p>${escapeHtml(text.explanation)}</p>
<a href="benchstep://s/${escapeHtml(code)}">${escapeHtml(text.open)}</a>
<p>${escapeHtml(text.byHand)}</p>
<code translate="no">${escapeHtml(formatShareCode(code))}</code>`;
}

function apology(text: Phrases['linkPage']): string {
  return `<h1>${escapeHtml(text.brokenHeading)}</h1>
<p>${escapeHtml(text.brokenExplanation)}</p>`;
}

/** What a browser shows for a share link. `code` is null when the link holds none. */
export function linkPage(
  code: string | null,
  { language, linkPage: text }: Phrases,
): string {
  const title = escapeHtml(code ? text.heading : text.brokenHeading);
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta name="theme-color" content="${BRAND.indigo}">
<meta property="og:site_name" content="Benchstep">
<meta property="og:title" content="${title}">
<title>${title} · Benchstep</title>
<link rel="icon" href="data:image/svg+xml,${encodeURIComponent(LOGO)}">
<style>${STYLE}</style>
</head>
<body>
<header>${LOGO}Benchstep</header>
<main>${code ? invitation(code, text) : apology(text)}</main>
</body>
</html>`;
}
