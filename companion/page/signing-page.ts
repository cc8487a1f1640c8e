import { eventTypeNames } from '@giaplai/core/notices/event-names';
import { html } from 'hono/html';
import type { Offer, Signing } from '../signing';
import { certificateCard, chooseStep } from './certificates';
import { layout, type Page } from './layout';
import { banner, button, field, form, row } from './parts';
import type { Markup, View } from './view';

const endings = {
  signed: 'success',
  refused: 'warning',
  timed_out: 'warning',
  cancelled: 'warning',
  failed: 'error',
} as const;

function documentCard({ t, language }: View, { request }: Signing): Markup {
  return html`<dl class="card">
    ${request.eventType && row(t('event'), eventTypeNames[request.eventType][language])}
    ${row(t('contract'), request.title)} ${row(t('signer'), request.signerName)}
    ${row(t('hash'), request.bodySha256, 'mono')}
  </dl>`;
}

function waitStep(view: View, offer: Offer): Page {
  return {
    title: 'awaitingPhone',
    hint: 'awaitingPhoneHint',
    content: html`${certificateCard(view, offer)}<progress
        aria-label="${view.t('awaitingPhone')}"
      ></progress>`,
  };
}

function pinStep(view: View, offer: Offer): Page {
  const { hasKeypad, isLastTry, isLocked } = offer.held.token;
  const entry = hasKeypad ? html`<p>${view.t('keypadHint')}</p>` : field(view, 'sign');
  return {
    title: 'enterPin',
    fields: hasKeypad ? [] : ['sign'],
    content: html`${certificateCard(view, offer)}
    ${isLastTry && banner('warning', view.t('lastTry'))}
    ${isLocked && banner('error', view.explain({ code: 'pin_locked', details: {} }))}
    ${form(view, 'sign', entry, button(view, 'sign'))}`,
  };
}

export function signingPage(view: View, signing: Signing): Markup {
  const { t } = view;
  const { stage, chosen, request } = signing;
  if (stage in endings) {
    const ending = stage as keyof typeof endings;
    return layout(view, {
      title: ending,
      tone: endings[ending],
      hint: ending === 'signed' ? 'signedHint' : 'unsignedHint',
      content: html`${documentCard(view, signing)}${form(view, 'finish', button(view, 'another', 'secondary'))}`,
    });
  }

  const step =
    !chosen || stage === 'awaiting_certificate'
      ? chooseStep(view, signing)
      : (stage === 'awaiting_act' ? waitStep : pinStep)(view, chosen);
  return layout(view, {
    ...step,
    content: html`<div id="offline" hidden>
        ${banner('warning', view.explain({ code: 'unreachable', details: {} }))}
      </div>
      <div id="closed" hidden>${banner('error', t('closed'))}</div>
      <div class="columns" data-stage="${stage}">
        <div class="stack">
          <dl class="card check">
            <dt>${t('checkCode')}</dt>
            <dd class="digits">${request.checkCode}</dd>
            <dd class="note">${t('checkCodeHint')}</dd>
          </dl>
          ${documentCard(view, signing)}
        </div>
        <div class="stack">
          ${step.content}${form(view, 'decline', button(view, 'decline', 'plain'))}
        </div>
      </div>`,
  });
}
