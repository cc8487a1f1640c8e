import { html } from 'hono/html';
import { madeUpIdNumber } from '../identity/made-up-holder';
import { signerSecrets } from './logins';
import { twoFactorSuffix } from './misa';
import { signerAnswers, signerApp } from './signer-app';

export const signerPagePath = '/dev/providers';

/** Lets whoever tries the app answer as the signer would in a provider's own. */
export function signerPage(request: Request, logins: { email: string }[]): Response {
  const chosen = new URL(request.url).searchParams.get('answer');
  signerApp.usualAnswer =
    signerAnswers.find((answer) => answer === chosen) ?? signerApp.usualAnswer;
  const buttons = signerAnswers.map(
    (answer) =>
      html`<button
        name="answer"
        value="${answer}"
        ${answer === signerApp.usualAnswer && 'disabled'}
      >
        ${answer.replace('_', ' ')}
      </button> `,
  );
  const page = html`<!doctype html>
    <meta name="viewport" content="width=device-width" />
    <meta name="color-scheme" content="light dark" />
    <title>Test providers</title>
    <body style="font: 16px/1.6 system-ui; max-width: 40em; margin: 2em auto; padding: 0 1em">
      <h1>Test providers</h1>
      <p>
        The signer’s answer to every request, waiting or new, is:
        <b>${signerApp.usualAnswer.replace('_', ' ')}</b>
      </p>
      <form>${buttons}</form>
      <h2>Accounts</h2>
      <p>
        Type a party’s tax code, or a test login’s ID number. With MISA, add
        <code>${twoFactorSuffix}</code> to be asked for a code.
      </p>
      <ul>
        ${logins.map(({ email }) => html`<li>${email}: <code>${madeUpIdNumber(email)}</code></li>`)}
      </ul>
      <p>
        Password <code>${signerSecrets.password}</code>, PIN <code>${signerSecrets.pin}</code>, code
        <code>${signerSecrets.otp}</code>
      </p>
    </body>`;
  return new Response(String(page), { headers: { 'Content-Type': 'text/html; charset=utf-8' } });
}
