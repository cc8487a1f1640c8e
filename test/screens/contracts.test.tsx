import { addDays, dateInVietnam } from '@giaplai/core/calendar';
import { commandEndpoints, contractEndpoints } from '@giaplai/core/contracts/endpoints';
import { Refusal } from '@giaplai/core/errors/refusal';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { formats } from '@/lang/format';
import { agreeContract, concludeContract, sendContract } from '../../dev/sample/steps';
import { answerAlert, expectRoute, openApp, press, setOnline, type } from './support/app';
import { MemoryApi } from './support/memory-api';
import { expectHeading, expectText } from './support/signing';

let api, an, binh;
beforeEach(async () => {
  api = new MemoryApi();
  an = await api.signUp({ fullName: 'Nguyễn Văn An' });
  binh = await api.signUp({ fullName: 'Trần Thị Bình' });
});

const inDays = (days) => addDays(dateInVietnam(new Date()), days);
/** Native tabs are all mounted at once. */
function tab(name) {
  let element = screen.getByRole('heading', { name });
  while (element.props.role !== 'main') element = element.parent;
  return within(element);
}
const pressRow = async (inTab, name) =>
  fireEvent.press(await tab(inTab).findByRole('button', { name }));
const expectTitles = (titles) =>
  waitFor(() =>
    expect(
      tab('Contracts')
        .queryAllByText(/^Hợp đồng /)
        .map(({ props }) => props.children),
    ).toEqual(titles),
  );

test('an unverified user cannot create a contract, and is told why', async () => {
  await openApp(api, await api.signUp({ kycStatus: 'none' }));
  await expectHeading('No contracts yet');
  expect(screen.getByRole('button', { name: 'New contract' })).toBeDisabled();
  await expectText('Verify identity first');
});

test('someone whose check is pending is not asked to start one', async () => {
  await openApp(api, await api.signUp({ kycStatus: 'pending' }));
  await expectText('Your identity check is waiting for its result.');
});

test('the list opens where something is awaited, and searches and filters across tabs', async () => {
  await agreeContract([an, binh], { terms: { title: 'Hợp đồng vận chuyển', type: 'service' } });
  await concludeContract([an, binh], {
    terms: { title: 'Hợp đồng thuê kho', endDate: inDays(20) },
  });
  await concludeContract([an, binh], {
    terms: { title: 'Hợp đồng cũ', startDate: inDays(-9), endDate: inDays(-2) },
  });
  await openApp(api, an);
  await expectTitles(['Hợp đồng vận chuyển']);
  await expectText('Needs your signature');

  await press('Closed', 'tab');
  await expectText('Term ended');
  await press('Drafts', 'tab');
  await expectHeading('No drafts');
  await type('Search', 'THUE kho');
  await expectTitles(['Hợp đồng thuê kho']);
  await type('Search', 'hồ tiêu');
  await press('Show all contracts');

  await press('Waiting for you: 1');
  await expectTitles(['Hợp đồng vận chuyển']);
  await press('Remove filter: Needs my action');
  await press('Filters');
  await press('Ending in the next 30 days');
  await press('Apply');
  await expectTitles(['Hợp đồng thuê kho']);
  await expectText(`End date ${formats.en.date(inDays(20))}`);
});

test('a list that timed out can be tried again', async () => {
  await sendContract([an, binh]);
  const mend = api.on(contractEndpoints.list, () => Promise.reject(new Refusal('timed_out')));
  await openApp(api, an);
  await expectText(/did not answer within 15 seconds/);
  mend();
  await press('Try again');
  await expectTitles(['Hợp đồng mua bán cà phê']);
});

test('a viewer who is removed loses the open contract, and its copy for reading offline', async () => {
  const viewer = await api.signUp({ fullName: 'Lê Quốc Cường' });
  const { contract, parties } = await sendContract([an, binh], { viewers: [viewer] });
  await openApp(api, viewer);
  await pressRow('Contracts', /Hợp đồng mua bán/);
  await expectHeading('Negotiating');

  const unreachable = () => Promise.reject(new Refusal('unreachable'));
  api.on(contractEndpoints.get, unreachable);
  api.on(contractEndpoints.list, unreachable);
  await act(() =>
    an.api.call(commandEndpoints.removeViewer, {
      contractId: contract.id,
      partyId: parties.at(-1).id,
    }),
  );
  await expectHeading('This could not be loaded');
  await setOnline(false);
  await press('Back');
  await expectHeading('Contracts');
  await expectTitles([]);
});

test('notices arrive in the inbox, lead to their place and can all be marked read', async () => {
  await openApp(api, binh, '/inbox');
  await expectHeading('No notices yet');
  const { contract } = await act(() =>
    sendContract([an, binh], { terms: { title: 'Hợp đồng thuê kho' } }),
  );
  await act(() => sendContract([an, binh]));
  await waitFor(() => expect(screen.getAllByText('Unread')).toHaveLength(2));
  expect(screen.getAllByText('Nguyễn Văn An invited you to the contract.')).toHaveLength(2);

  await pressRow('Inbox', /Hợp đồng thuê kho/);
  await expectRoute(`/contracts/${contract.id}`);
  await expectHeading('Negotiating');
  await press('Back');
  await waitFor(() => expect(screen.getAllByText('Unread')).toHaveLength(1));
  await press('Mark all as read');
  await answerAlert('Mark all as read');
  await waitFor(() => expect(screen.queryAllByText('Unread').length).toBe(0));
});
