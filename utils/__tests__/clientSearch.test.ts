import fc from 'fast-check';

import { buildClient } from '@/test/factories';
import { flattenSections, groupByInitial } from '@/utils/clientListItems';
import { buildClientIndex, searchClients } from '@/utils/clientSearch';
import { getFullName } from '@/utils/text';

const clients = [
  buildClient({ first_name: 'Zoé', last_name: 'Lefèvre', phone: '+33639980002' }),
  buildClient({ first_name: 'Jean-Pierre', last_name: 'O’Brien', email: 'jp.golf@gmail.com' }),
  buildClient({ first_name: 'Marie', last_name: 'Éluard', phone: '+32470123456' }),
  buildClient({ first_name: 'Søren', last_name: 'Lecœur', phone: '+33199001234' }),
  buildClient({ first_name: 'Idris', last_name: '' }),
];
const index = buildClientIndex(clients);

function searchFirstNames(searchText) {
  return searchClients(index, searchText, 'FR').map(({ first_name }) => first_name);
}

test('an empty search lists everyone by last name, or by first name without one', () => {
  expect(searchFirstNames(' ')).toEqual(['Marie', 'Idris', 'Søren', 'Zoé', 'Jean-Pierre']);
});

test.each([
  ['letter case', 'ZOÉ', 'Zoé'],
  ['accents', 'lefevre', 'Zoé'],
  ['letters without a decomposition', 'soren lecoeur', 'Søren'],
  ['word order', 'lef zo', 'Zoé'],
  ['a hyphen', 'jean pierre', 'Jean-Pierre'],
  ['the form of an apostrophe', "o'b", 'Jean-Pierre'],
  ['a missing apostrophe', 'obr', 'Jean-Pierre'],
])('ignores %s', (_difference, searchText, expectedName) => {
  expect(searchFirstNames(searchText)).toEqual([expectedName]);
});

test.each(['06', '06 39 98', '06.39.98.00.02', '+33 6 39', '+33 (0)6 39', '0033639', '0002'])(
  'finds a phone number typed as %s',
  (searchText) => {
    expect(searchFirstNames(searchText)).toEqual(['Zoé']);
  },
);

test('finds a foreign phone number in its own national form', () => {
  expect(searchFirstNames('0470 12 34')).toEqual(['Marie']);
});

test('finds an email address at each keystroke', () => {
  const email = 'jp.golf@gmail.com';
  for (let length = 2; length <= email.length; length += 1) {
    expect(searchFirstNames(email.slice(0, length))).toEqual(['Jean-Pierre']);
  }
});

test('does not match a short term inside an email domain', () => {
  expect(searchFirstNames('ma')).toEqual(['Marie']);
});

test('requires every term to match', () => {
  expect(searchFirstNames('le 01 99')).toEqual(['Søren']);
});

test('finds any client by their own name, in either order', () => {
  const name = fc.string({ unit: fc.constantFrom(..."aÉßøzÇ -'李"), minLength: 1 });
  fc.assert(
    fc.property(name, name, (first_name, last_name) => {
      const client = buildClient({ first_name, last_name });
      const searchText = `${last_name} ${first_name}`;
      expect(searchClients(buildClientIndex([client]), searchText, 'FR')).toEqual([client]);
    }),
    { seed: 1 },
  );
});

test('an edit builds the index entry of the edited client only', () => {
  const editedClients = clients.map((client, clientIndex) =>
    clientIndex === 0 ? { ...client, notes: 'Edited' } : client,
  );
  const newEntries = buildClientIndex(editedClients).filter((entry) => !index.includes(entry));
  expect(newEntries.map(({ client }) => getFullName(client))).toEqual(['Zoé Lefèvre']);
});

test('sections follow the unaccented initial, with other characters last', () => {
  const allClients = [buildClient({ last_name: '2nd floor' }), ...clients];
  const sections = groupByInitial(searchClients(buildClientIndex(allClients), '', 'FR'));
  expect(sections.map(({ title }) => title)).toEqual(['E', 'I', 'L', 'O', '#']);
});

test('a section without clients has no heading', () => {
  expect(flattenSections([{ title: 'Archived', clients: [] }])).toEqual([]);
});
