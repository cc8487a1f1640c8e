import { html, raw } from 'hono/html';
import type { Action } from '../desk';
import type { Markup, View } from './view';
import type { Word } from './words';

const marks = {
  success: 'm7.5 12.5 3 3 6-7',
  warning: 'M12 7v6m0 3.8v.2',
  error: 'm8.5 8.5 7 7m0-7-7 7',
};
export type Tone = keyof typeof marks;

export const icon = (tone: Tone): Markup =>
  html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <circle cx="12" cy="12" r="11" />
    <path d="${marks[tone]}" />
  </svg>`;

export const banner = (tone: Tone, text: string): Markup =>
  html`<p class="banner ${tone}" role="alert">${icon(tone)}<span>${text}</span></p>`;

export const row = (label: string, value: string, style = ''): Markup =>
  html`<div>
    <dt>${label}</dt>
    <dd class="${style}">${value}</dd>
  </div>`;

export const form = (view: View, action: Action, ...content: Markup[]): Markup =>
  html`<form method="post" action="do/${action}" autocomplete="off">
    <input type="hidden" name="turn" value="${view.turn}" />${content}
  </form>`;

export const button = (
  view: View,
  word: Word,
  style: 'primary' | 'secondary' | 'plain' = 'primary',
): Markup => html`<button class="${style}">${view.t(word)}</button>`;

const fields = {
  server: { label: 'server', hint: 'serverHint', attributes: 'inputmode="url" required' },
  driver: { label: 'driver', hint: 'driverHint', attributes: '' },
  open: { label: 'code', hint: 'codeHint', attributes: 'class="code" required autofocus' },
  // As a one-time code, the PIN is neither saved nor filled in by the browser.
  sign: {
    label: 'pin',
    hint: 'pinHint',
    attributes: 'type="password" autocomplete="one-time-code" required autofocus',
  },
} as const;

export function field(view: View, action: keyof typeof fields, saved = ''): Markup {
  const { label, hint, attributes } = fields[action];
  const setback = view.setback?.action === action ? view.setback : undefined;
  const note = setback
    ? html`<p id="${action}-note" class="note error" role="alert">
        ${icon('error')}${view.explain(setback.refusal)}
      </p>`
    : html`<p id="${action}-note" class="note">${view.t(hint)}</p>`;
  return html`<div class="field">
    <label for="${action}">${view.t(label)}</label>
    <input
      id="${action}"
      name="value"
      value="${setback?.typed ?? saved}"
      spellcheck="false"
      aria-invalid="${String(Boolean(setback))}"
      aria-describedby="${action}-note"
      ${raw(attributes)}
    />
    ${note}
  </div>`;
}
