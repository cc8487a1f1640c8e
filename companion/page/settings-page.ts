import { html } from 'hono/html';
import { layout } from './layout';
import { button, field, form, row } from './parts';
import type { Markup, View } from './view';

export function welcomePage(view: View): Markup {
  return layout(view, {
    title: 'welcome',
    hint: 'welcomeHint',
    fields: ['server'],
    content: form(view, 'server', field(view, 'server'), button(view, 'continue')),
  });
}

export function settingsPage(view: View, installed: string[]): Markup {
  const { t, preferences } = view;
  const save = button(view, 'save', 'secondary');
  const found =
    installed.length > 0
      ? row(t('driversFound'), installed.join('\n'), 'mono')
      : row(t('driversFound'), t('noDrivers'));
  return layout(view, {
    title: 'settings',
    fields: ['server', 'driver'],
    content: html`${form(view, 'server', field(view, 'server', preferences.server), save)}
      <h2>${t('drivers')}</h2>
      <dl class="card">${found}</dl>
      ${form(view, 'driver', field(view, 'driver', preferences.driver), save)}`,
  });
}
