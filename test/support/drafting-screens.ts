import { writeFile } from 'node:fs/promises';
import { openDraft } from '@giaplai/client/contracts/drafts';
import { openVersion, type OpenedVersion } from '@giaplai/client/contracts/open-version';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import type { ContractContent } from '@giaplai/client/contracts/content';
import type { Device } from '@giaplai/client/device';
import type { PlainFile } from '@giaplai/client/files/stored-file';
import { contractEndpoints } from '@giaplai/core/contracts/endpoints';
import { currentVersion } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import { test, type FileChooser, type Locator, type Page } from '@playwright/test';
import { field, press } from './locators';

export const editorOf = (page: Page): Locator => field(page, 'Contract text');

async function openChooser(page: Page, control: string): Promise<FileChooser> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, control)]);
  return chooser;
}

export async function chooseFile(
  page: Page,
  control: string,
  { name, mediaType, bytes }: PlainFile,
): Promise<void> {
  const chooser = await openChooser(page, control);
  await chooser.setFiles({ name, mimeType: mediaType, buffer: Buffer.from(bytes) });
}

/** From disk, as `large.pdf`: Playwright decodes a buffer in the page, which 20 MiB can freeze. */
export async function chooseLargePdf(page: Page, control: string, { bytes }: PlainFile) {
  const path = test.info().outputPath('large.pdf');
  await writeFile(path, bytes);
  await (await openChooser(page, control)).setFiles(path);
}

export async function addSigner(page: Page, email: string): Promise<void> {
  await press(page, 'Add party');
  await field(page, 'E-mail').fill(email);
  await press(page, 'Add');
}

export async function sendInvites(page: Page): Promise<void> {
  await press(page, 'Send invites');
  await press(page, 'Send');
  await page.getByRole('heading', { name: 'Negotiating' }).waitFor();
}

/** Selects words in the editor and types over them. */
export async function retype(page: Page, words: string, replacement: string): Promise<void> {
  await editorOf(page).focus();
  await editorOf(page)
    .getByText(words)
    .evaluate(async (block, wanted) => {
      const text = [...block.childNodes].find((node) => node.textContent?.includes(wanted)) as Text;
      const start = text.data.indexOf(wanted);
      getSelection()?.setBaseAndExtent(text, start, text, start + wanted.length);
      await new Promise(requestAnimationFrame);
    }, words);
  await page.keyboard.type(replacement);
}

export async function latestContract(device: Device): Promise<ContractState> {
  const { items } = await device.api.call(contractEndpoints.list, {});
  return fetchContract(device, items[0]!.id);
}

export async function latestDraft(device: Device): Promise<ContractContent> {
  return openDraft(device, await latestContract(device));
}

export async function latestVersion(device: Device): Promise<OpenedVersion> {
  const state = await latestContract(device);
  return openVersion(device, state, currentVersion(state).id);
}
