const ENTITIES = { '&amp;': '&', '&lt;': '<', '&quot;': '"' };

const plain = (html) =>
  html
    .replace(/<[^>]+>/g, ' ')
    .replace(/&\w+;/g, (entity) => ENTITIES[entity])
    .replace(/\s+/g, ' ')
    .trim();

/** What a reader sees of a page. */
export const textOf = ({ text }) => plain(text.slice(text.indexOf('<body')));

/** The cells of each row of a page's tables, without the headings. */
export const rowsOf = ({ text }) =>
  [...text.matchAll(/<tr[^>]*>(<td.*?)<\/tr>/gs)].map(([, row]) =>
    row.split('</td>').slice(0, -1).map(plain),
  );

export const PAYMENT_SETTINGS = {
  businessName: 'Calm Hands',
  address: '12 Mill Lane\nBath BA1 1AA',
  registration: 'CNHC 004512',
  taxName: 'VAT',
  taxRate: 20,
  taxNumber: 'GB 123 4567 89',
  instructions: 'Sort code 12-34-56, account 12345678.\nOr pay at https://pay.example.com/maya?ref=1.',
};
