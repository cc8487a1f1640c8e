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

export function certificateFacts(view: View, { summary, held }: Offer): Markup {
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

export function chooseStep(view: View, { offers, driverFaults }: Signing): Page {
  const usable = offers.filter(({ summary }) => !obstacleOf(summary));
  const choices = offers
    .toSorted((first, second) => Number(usable.includes(second)) - Number(usable.includes(first)))
    .map((offer) => {
      const state = !usable.includes(offer)
        ? 'disabled'
        : usable.length === 1
          ? 'checked'
          : 'required';
      return html`<label class="card choice">
        <input type="radio" name="value" value="${offer.summary.sha256}" ${state} />
        ${certificateFacts(view, offer)}
      </label>`;
    });
  const list = html`<div class="stack" role="radiogroup" aria-label="${view.t('choose')}">
    ${choices}
  </div>`;
  if (usable.length > 0) {
    return {
      title: 'choose',
      content: html`${form(view, 'choose', list, button(view, 'continue'))}${form(view, 'scan', button(view, 'lookAgain', 'secondary'))}`,
    };
  }
  // A broken driver is of interest only now: computers keep those of tokens long gone.
  const faults = driverFaults.map((fault) => banner('warning', view.explain(fault)));
  const content = html`${offers.length > 0 && list}${faults}${form(view, 'scan', button(view, 'lookAgain'))}`;
  return offers.length > 0
    ? { title: 'noneUsable', content }
    : { title: 'noToken', hint: 'noTokenHint', content };
}
