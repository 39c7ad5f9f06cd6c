export const documents = {
  'document.registration': 'Registration: {number}',
  'document.taxNumber': 'Tax number: {number}',
} as const;
