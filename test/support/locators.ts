import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp): Locator =>
  scope.getByRole('button', { name, exact: true });
export const press = (scope: Scope, name: string | RegExp): Promise<void> =>
  button(scope, name).last().click();
export const chooseTab = (scope: Scope, name: string): Promise<void> =>
  scope.getByRole('tab', { name }).click();
export const field = (scope: Scope, name: string): Locator =>
  scope.getByRole('textbox', { name, exact: true });
export const heading = (scope: Scope, name: string | RegExp): Locator =>
  scope.getByRole('heading', { name, exact: true });
/** Screens further down the stack stay in the page, hidden. */
export const shown = (scope: Scope, text: string | RegExp): Locator =>
  scope.getByText(text).filter({ visible: true });
