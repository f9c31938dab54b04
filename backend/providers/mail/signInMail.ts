import { SIGN_IN_LINK_MINUTES } from '@foredue/core/api/auth';
import type { Mail } from './smtp';

const SUBJECT = 'Sign in to Foredue';
const CODE_PROMPT = 'Reading this on another device? Type this code into Foredue instead:';
const SMALL_PRINT =
  `The link and the code work once, for ${SIGN_IN_LINK_MINUTES} minutes. Don’t share them. ` +
  'If you didn’t ask to sign in, you can ignore this e-mail.';

// Tables and inline styles are what mail clients agree on. No user's text goes into the page.
function page(link: string, code: string): string {
  return `<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${SUBJECT}</title>
</head>
<body style="margin:0;padding:32px 16px;background:#ECEFF9">
  <table role="presentation" align="center" width="100%" style="max-width:480px;background:#FFFFFF;border-radius:24px">
    <tr><td style="padding:32px;font:16px/1.5 Poppins,Helvetica,Arial,sans-serif;color:#181727">
      <p style="margin:0 0 24px;font-size:20px;font-weight:700;color:#5D3EDA">Foredue</p>
      <h1 style="margin:0 0 8px;font-size:26px;line-height:1.2">Here’s your sign-in link</h1>
      <p style="margin:0 0 24px;color:#4A4D66">Open it on the device where you use Foredue.</p>
      <a href="${link}" style="display:block;padding:16px;border-radius:16px;background:#5D3EDA;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">${SUBJECT}</a>
      <p style="margin:32px 0 12px;color:#4A4D66">${CODE_PROMPT}</p>
      <p style="margin:0;padding:12px;border-radius:16px;background:#ECEFF9;font:700 32px/1.5 Menlo,Consolas,monospace;letter-spacing:8px;text-align:center">${code}</p>
      <p style="margin:32px 0 0;font-size:13px;color:#4A4D66">${SMALL_PRINT}</p>
    </td></tr>
  </table>
</body>
</html>`;
}

export function signInMail(link: string, code: string): Mail {
  return {
    subject: SUBJECT,
    text: ['Open this link to sign in to Foredue:', link, CODE_PROMPT, code, SMALL_PRINT].join(
      '\n\n',
    ),
    html: page(link, code),
  };
}
