import { dateInVietnam } from '@giaplai/core/calendar';
import type { CertificateSummary } from '@giaplai/core/certificates/summary';
import type { ErrorCode } from '@giaplai/core/errors/catalogue';
import { formalDate } from '@giaplai/core/text/dates';
import { html } from 'hono/html';
import type { Offer, Signing } from '../signing';
import type { Page } from './layout';
import { banner, button, form, icon } from './parts';
import type { Markup, View } from './view';

function obstacleOf({ status, isOwn }: CertificateSummary): ErrorCode | null {
  if (status !== 'valid') return `certificate_${status}`;
  return isOwn ? null : 'certificate_not_yours';
}

function factsOf(view: View, { summary, held }: Offer): Markup {
  const { t } = view;
  const { subject, organisation, taxCode, issuer, notAfter, serial } = summary;
  const code = obstacleOf(summary);
  const tone = code === null ? 'success' : code === 'certificate_unknown' ? 'warning' : 'error';
  const lines = [
    [organisation !== subject && organisation, taxCode && `${t('taxCode')} ${taxCode}`],
    [issuer],
    [`${t('until')} ${formalDate(dateInVietnam(notAfter), view.language)}`],
    [held.token.label, `${t('serial')} …${serial.slice(-12)}`],
  ].map((parts) => parts.filter(Boolean).join(' · '));
  return html`<span class="facts">
    <strong>${subject}</strong>
    ${lines.map((line) => line && html`<span class="note">${line}</span>`)}
    <span class="note ${tone}"
      >${icon(tone)}${code ? view.explain({ code, details: {} }) : t('valid')}</span
    >
  </span>`;
}

export const certificateCard = (view: View, offer: Offer): Markup =>
  html`<div class="card">${factsOf(view, offer)}</div>`;

function choices(view: View, offers: Offer[]): Markup {
  const labels = offers.map(
    (offer) =>
      html`<label class="card choice">
        <input
          type="radio"
          name="value"
          value="${offer.summary.sha256}"
          ${offers.length === 1 ? 'checked' : 'required'}
        />
        ${factsOf(view, offer)}
      </label>`,
  );
  return html`<div class="stack" role="radiogroup" aria-label="${view.t('choose')}">
    ${labels}
  </div>`;
}

export function chooseStep(view: View, { offers, driverFaults }: Signing): Page {
  const usable = offers.filter(({ summary }) => !obstacleOf(summary));
  const others = offers
    .filter(({ summary }) => obstacleOf(summary))
    .map((offer) => certificateCard(view, offer));
  if (usable.length > 0) {
    const choose = form(view, 'choose', choices(view, usable), button(view, 'continue'));
    const lookAgain = form(view, 'scan', button(view, 'lookAgain', 'secondary'));
    const heading = others.length > 0 && html`<h2>${view.t('unusable')}</h2>`;
    return { title: 'choose', content: html`${choose}${lookAgain}${heading}${others}` };
  }
  // A broken driver is of interest only now: computers keep those of tokens long gone.
  const faults = driverFaults.map((fault) => banner('warning', view.explain(fault)));
  const content = html`${others}${faults}${form(view, 'scan', button(view, 'lookAgain'))}`;
  return others.length > 0
    ? { title: 'noneUsable', content }
    : { title: 'noToken', hint: 'noTokenHint', content };
}
