import escapeHtml from 'escape-html';
import { BRAND } from '../text/brand';
import type { Phrases } from '../text/en';
import type { Mail } from './senders';

/** Tables and inline styles, which every mail program draws; no image, so nothing is fetched. */
export function codeMail(code: string, { language, mail }: Phrases): Mail {
  const subject = mail.subject(code);
  return {
    subject,
    text: `${[mail.instruction, code, mail.validity, mail.notYou].join('\n\n')}\n`,
    html: `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(subject)}</title>
</head>
<body style="margin:0;padding:24px 12px;background:${BRAND.paper}">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
  style="max-width:480px;font-family:${BRAND.font};font-size:16px;line-height:1.5;color:${BRAND.night}">
<tr><td style="padding:20px 28px;border-radius:22px 22px 0 0;border-bottom:4px solid ${BRAND.amber};
  background:${BRAND.indigo};color:${BRAND.white};font-size:22px;font-weight:600">Benchstep</td></tr>
<tr><td style="padding:28px;border-radius:0 0 22px 22px;background:${BRAND.white}">
<h1 style="margin:0 0 8px;font-size:22px">${escapeHtml(mail.heading)}</h1>
<p style="margin:0">${escapeHtml(mail.instruction)}</p>
<p style="margin:20px 0;padding:16px 0 16px 8px;border-radius:16px;background:${BRAND.paper};color:${BRAND.deepViolet};
  font-size:36px;font-weight:700;letter-spacing:8px;text-align:center">${escapeHtml(code)}</p>
<p style="margin:0">${escapeHtml(mail.validity)}</p>
</td></tr>
<tr><td style="padding:16px 28px;font-size:14px;color:${BRAND.grey}">${escapeHtml(mail.notYou)}</td></tr>
</table>
</body>
</html>`,
  };
}
