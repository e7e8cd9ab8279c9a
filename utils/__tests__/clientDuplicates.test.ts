import { buildClient } from '@/test/factories';
import { findLikelyDuplicates } from '@/utils/clientDuplicates';

const client = buildClient({
  first_name: 'Zoé',
  last_name: 'Lefèvre',
  email: 'zoe@example.com',
  phone: '+33639980002',
  birth_date: '1990-04-03',
});

function findMatchedFields(fields, clients = [client]) {
  const identity = buildClient({ first_name: 'Tom', last_name: 'Okafor', ...fields });
  return findLikelyDuplicates(clients, identity).map(({ matchedField }) => matchedField);
}

test.each([
  ['name', { first_name: 'LEFEVRE', last_name: 'zoe' }],
  ['email', { email: 'Zoe@Example.com' }],
  ['phone', { phone: '+33639980002' }],
])('reports the same %s', (expectedField, fields) => {
  expect(findMatchedFields(fields)).toEqual([expectedField]);
});

test('another birth date rules a namesake out', () => {
  const fields = { first_name: 'Zoé', last_name: 'Lefèvre', birth_date: '2015-01-01' };
  expect(findMatchedFields(fields)).toEqual([]);
});

test('two clients without contact details are not duplicates', () => {
  expect(findMatchedFields({}, [buildClient()])).toEqual([]);
});

test('a name match comes before a shared email', () => {
  const namesake = buildClient({ first_name: 'Tom', last_name: 'Okafor' });
  expect(findMatchedFields({ email: client.email }, [client, namesake])).toEqual(['name', 'email']);
});
