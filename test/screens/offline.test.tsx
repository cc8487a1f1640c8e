import { draftRefOf, openDraft, saveDraft } from '@giaplai/client/contracts/drafts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { answersToKeep, OFFLINE_BUDGET, OFFLINE_PAGES } from '@/store/offline-answers';
import { draftContract } from '../../dev/sample/steps';
import { expectRoute, openApp, setOnline, type } from './support/app';
import { MemoryApi } from './support/memory-api';
import { phone } from './support/phone';

async function retitleOffline(title: string) {
  await screen.findByLabelText('Title');
  await setOnline(false);
  await type('Title', title);
  await screen.findByText('Kept on this device only');
  await act(async () => router.replace('/settings'));
  await expectRoute('/settings');
}

test('drafts left offline are saved on reconnecting, but a merge waits for its author', async () => {
  const api = new MemoryApi();
  const an = await api.signUp();
  const state = await draftContract([an]);
  const path = `/contracts/${state.contract.id}/edit`;
  const titles = () => [...api.contracts.values()].map(({ contract }) => contract.title);
  await openApp(api, an, path);
  await retitleOffline('Sửa trên máy bay');
  await act(async () => router.push('/contracts/new'));
  await retitleOffline('Soạn trên máy bay');

  const content = await openDraft(an, state);
  // Another device saves before this one notices the connection.
  phone.online = true;
  await saveDraft(an, draftRefOf(state), {
    ...content,
    terms: { ...content.terms, number: '7/HĐ' },
  });
  await setOnline(true);
  await waitFor(() => expect(titles()).toEqual([state.contract.title, 'Soạn trên máy bay']));

  await act(async () => router.push(path));
  await waitFor(() =>
    expect(api.contracts.get(state.contract.id)!.contract).toMatchObject({
      title: 'Sửa trên máy bay',
      number: '7/HĐ',
    }),
  );
});

test('a list of any length keeps its first pages, however much is opened after it', () => {
  const pages = Array.from({ length: 500 }, (_, page) => ({
    items: ['x'.repeat(12_000)],
    next: `${page + 1}`,
  }));
  const pageParams = pages.map((_, page) => `${page}`);
  const kept = answersToKeep({
    list: {
      status: 'fulfilled',
      endpointName: 'contractTab',
      data: { pages, pageParams },
      fulfilledTimeStamp: 1,
    },
    large: { status: 'fulfilled', data: 'x'.repeat(OFFLINE_BUDGET - 100), fulfilledTimeStamp: 2 },
  });
  expect(Object.keys(kept)).toEqual(['list']);
  expect(kept.list.data).toEqual({
    pages: pages.slice(0, OFFLINE_PAGES),
    pageParams: pageParams.slice(0, OFFLINE_PAGES),
  });
});
