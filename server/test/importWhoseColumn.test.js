import { expect, test } from 'vitest';
import { clientsIn, read, visitOf } from './support/importReading';
import { csv, startImporting } from './support/importing';

const [EMAIL, PHONE] = ['surgery@example.com', '020 7946 0001'];

test('somebody else’s email and phone are only in the client’s notes, from a list and from a diary', async () => {
  const { importClients, importVisits, clientNamed, visits } = await startImporting();
  await importClients(csv('Name,Email,GP Email', `Bob Brown,,${EMAIL}`));
  await importVisits(
    csv('Client,Start,Carer phone,Staff email', `Cy Dunn,2030-07-01 10:00,${PHONE},maya@example.com`),
  );
  expect(await clientNamed('Bob Brown')).toMatchObject({
    email: null,
    notes: expect.stringContaining(`GP Email: ${EMAIL}`),
  });
  expect(await clientNamed('Cy Dunn')).toMatchObject({
    email: null,
    phone: null,
    notes: expect.stringMatching(new RegExp(`Carer phone: ${PHONE}$`)),
  });
  expect(await visits()).toMatchObject([{ practitionerNote: null }]);
});

const under = (cell, ...headings) => headings.map((heading) => [heading, cell]);

test.each([
  ...under(
    EMAIL,
    'GP Email',
    'gpemail',
    'Partner’s e-mail',
    'Email (carer)',
    'Email [Dr]',
    'Next of kin email',
  ),
  ...under(
    EMAIL,
    'Email of referrer',
    'Optician email',
    'Billing email',
    'E-Mail Hausarzt',
    'Guest email(s)',
  ),
  ...under(EMAIL, 'GP', 'Zorblax', 'School email', 'Secondary contact email', 'Emergency contact email'),
  ...under(
    PHONE,
    'GP Phone',
    'Mobile (partner)',
    'NOK tel',
    'Carer number',
    'Insurer phone',
    'Telefon Mutter',
  ),
  ...under('Jo Brown', 'Partner name', 'Name (guardian)', 'Parent first name', 'Dog’s name', 'Contact name'),
  ...under('1990-03-25', 'Partner DOB', 'Baby’s date of birth', 'Birthday (child)', 'Spouse birthday'),
  ...under(
    '1 High Street',
    'GP address',
    'Address (surgery)',
    'Billing address',
    'Address (work)',
    'GP postcode',
  ),
  ...under(PHONE, 'Contact 2 phone'),
  ...under('Nuts', 'Allergies (child)'),
])('“%s” is not the client’s own, and is kept', async (heading, cell) => {
  expect(await clientsIn(csv(`${heading},Name`, `${cell},Bob`))).toMatchObject([
    {
      ...{ fullName: 'Bob', email: null, phone: null, birthDate: null, address: null, alert: null },
      notes: [`${heading}: ${cell}`],
      hasWrittenNote: false,
    },
  ]);
});

test.each([
  ...under({ email: 'bob@example.com' }, 'Work email', 'homeemail', 'E-mail address (optional)', 'Email 2'),
  ...under({ email: 'bob@example.com' }, 'Client’s email', 'Contact email', 'E-Mail privat', 'Your email'),
  ...under({ phone: PHONE }, 'Best phone to reach you', 'Phone (home)', 'Preferred phone', 'Contact number'),
  ...under(
    { phone: PHONE },
    'Tel. geschäftlich',
    'Mobile (with country code)',
    'Phone/Mobile',
    'WhatsApp number',
  ),
  ...under({ birthDate: '1990-03-25' }, 'DOB (dd/mm/yyyy)', 'Date of birth dd/mm/yyyy', 'Patient birthday'),
])('“%s” is the client’s own', async (heading, own) => {
  const file = csv(`Name,${heading}`, `Bob,${Object.values(own)}`);
  expect(await clientsIn(file)).toMatchObject([{ ...own, notes: [] }]);
});

test.each([
  ['Name,Phone,Next of kin,Phone', `Bob,,Jo,${PHONE}`],
  ['Name,Phone,Name,Phone', `Bob,,Jo,${PHONE}`],
  ['Name,Contact name,Contact phone', `Bob,Jo,${PHONE}`],
  ['Name,Phone', `Bob,${PHONE} (mum)`],
  ['Name,Phone', `Bob,Wife: ${PHONE}`],
  ['Name,Phone 1 - Label,Phone 1 - Value', `Bob,Daughter,${PHONE}`],
  ['BEGIN:VCARD\nFN:Bob', `item1.TEL:${PHONE}\nitem1.X-ABLabel:Daughter\nEND:VCARD`],
  ['BEGIN:VCARD\nFN:Bob', `TEL;TYPE=X-Carer:${PHONE}\nEND:VCARD`],
])('a number that %j gives to a second person is only in the notes: %j', async (...lines) => {
  expect(await clientsIn(csv(...lines))).toMatchObject([
    { fullName: 'Bob', phone: null, notes: [expect.stringContaining(PHONE)] },
  ]);
});

test('an address is the client’s under their own name or role, and not under another’s', async () => {
  const emailIn = async (...lines) => (await clientsIn(csv(...lines)))[0].email;
  expect(await emailIn('Name,Email', 'Bob Brown,Bob <bob@example.com>')).toBe('bob@example.com');
  expect(await emailIn('Name,Email', `Bob Brown,Dr Patel <${EMAIL}>`)).toBe(null);
  expect(await emailIn('Student name,Student email', 'Bob,bob@example.com')).toBe('bob@example.com');
  expect(await emailIn('Name,Work email,Email', 'Bob,work@example.com,bob@example.com')).toBe(
    'bob@example.com',
  );
  expect((await visitOf({ 'Guest Email': EMAIL })).person.email).toBe(null);
});

test('a column that is first filled far down is still told apart, and its owner can say that it is the client’s', async () => {
  const blanks = Array.from({ length: 200 }, (_, index) => `Client ${index},,`);
  const file = csv('Name,Home email,GP email', ...blanks, `Bob,bob@example.com,${EMAIL}`);
  const { columns, entries } = await read('clients', file);
  expect(columns.map(({ meaning }) => meaning)).toEqual(['name', 'email', 'detail']);
  expect(entries.at(-1)).toMatchObject({ email: 'bob@example.com', notes: [`GP email: ${EMAIL}`] });
  expect((await clientsIn(file, { columns: ',ignore,email' })).at(-1).email).toBe(EMAIL);
});
