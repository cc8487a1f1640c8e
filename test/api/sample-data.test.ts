import { openVersion } from '@giaplai/client/contracts/open-version';
import { blank } from '@giaplai/client/templates/outline';
import { plainText } from '@giaplai/core/body/plain-text';
import { contractEndpoints } from '@giaplai/core/contracts/endpoints';
import { statusSchema } from '@giaplai/core/contracts/records/contract';
import { expect, test } from 'vitest';
import { seed } from '../../dev/sample/seed';
import { serverForTests } from '../support/api-server';

const server = await serverForTests();

test('the sample data has a readable contract in every status', async () => {
  const { people, contracts } = await seed(server);
  const { items } = await people.an.api.call(contractEndpoints.list, {});
  expect(new Set(items.map(({ status }) => status))).toEqual(new Set(statusSchema.options));

  const { disputed } = contracts;
  const { body } = await openVersion(people.court, disputed, disputed.contract.currentVersionId);
  expect(plainText(body.document)).toContain('Bảy trăm hai mươi triệu đồng');
  expect(plainText(body.document)).not.toContain(blank);
});
