import { handOffQrText } from '@giaplai/core/certificates/hand-off';
import { html } from 'hono/html';
import { layout } from './layout';
import { banner, button, field, form } from './parts';
import type { Markup, View } from './view';

export function codePage(view: View): Markup {
  const { t } = view;
  return layout(view, {
    title: 'start',
    hint: 'startHint',
    fields: ['open'],
    content: html`<div class="stack">
      ${form(view, 'open', field(view, 'open'), button(view, 'continue'))}
      <button id="camera-on" class="secondary">${t('scanQr')}</button>
      <div id="camera-failed" hidden>${banner('warning', t('cameraFailed'))}</div>
      <dialog aria-labelledby="camera-hint" data-prefix="${handOffQrText('')}">
        <form method="dialog">
          <p id="camera-hint">${t('cameraHint')}</p>
          <video muted playsinline></video>
          ${button(view, 'stopCamera', 'secondary')}
        </form>
      </dialog>
    </div>`,
  });
}
