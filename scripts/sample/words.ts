// All of these people and notes are made up.

export const FIRST_NAMES =
  `Zoë Theo Priya Amara Jonas Mei Callum Inês Omar Freya Luca Hannah Kwame Sofia Ravi Elin Mateo Nadia Tom Yuki
  Chloé Idris Marta Finn Leila Oscar Anya Dev Rosa Emil Grace Tariq Nina Hugo Sana Ben Aoife Marek Lucy Andrés`.split(
    /\s+/,
  );

export const LAST_NAMES =
  `Álvarez Lind Raman Osei Becker Chen Fraser Costa Haddad Nilsen Romano Whitlock Mensah Petrova Kapoor Berg Ortiz Rahman
  Ashby Tanaka Moreau Bello Kowalska O’Brien Nasser Holm Volkova Patel Marín Dahl Adeyemi Aziz Novak Laurent Malik Carter Byrne`.split(
    /\s+/,
  );

export const SERVICES = [
  {
    name: 'Deep tissue',
    color: 'blue' as const,
    category: 'Massage',
    durationMin: 60,
    priceMinor: 6500,
    bufferMin: 15,
    instructions: 'Avoid a heavy meal in the two hours before.',
  },
  {
    name: 'Back and shoulders',
    color: 'green' as const,
    category: 'Massage',
    durationMin: 30,
    priceMinor: 3800,
    bufferMin: 15,
    instructions: null,
  },
  {
    name: 'Hot stones',
    color: 'orange' as const,
    category: 'Massage',
    durationMin: 90,
    priceMinor: 9000,
    bufferMin: 15,
    instructions: 'Tell me beforehand if you are pregnant or have high blood pressure.',
  },
  {
    name: 'First assessment',
    color: 'pink' as const,
    category: 'Movement',
    durationMin: 45,
    priceMinor: 5000,
    bufferMin: 0,
    instructions: 'Wear clothes that you can move in.',
  },
];

export const CLASS_SERVICE = {
  name: 'Stretch and breathe',
  color: 'purple' as const,
  category: 'Movement',
  durationMin: 75,
  priceMinor: 1400,
  bufferMin: 15,
  instructions: 'Mats are provided. Bring a blanket for the last ten minutes.',
};

export const WEEKDAY_HOURS = [1, 2, 3, 4, 5].flatMap((weekday) => [
  { weekday, startLocal: '08:00', endLocal: '13:00' },
  { weekday, startLocal: '14:00', endLocal: '19:00' },
]);
export const SATURDAY_HOURS = { weekday: 6, startLocal: '09:00', endLocal: '13:00' };

export const PREFERENCES = [
  'Firm pressure. Prefers no music.',
  'Allergic to almond oil: use grapeseed.',
  'Feels the cold, so warm the table first.',
  'Cannot lie face down for long.',
  null,
  null,
];

export const CLIENT_NOTES = [
  'My lower back has been stiff since a long drive.',
  'First time here. Is there parking?',
  'Running a half marathon on Sunday.',
];

export const FINDINGS = [
  'Right shoulder still tight, but turns further than last time.',
  'Lower back much easier. Sleeping through the night again.',
  'Calves sore after more running; worked lightly.',
  'Headaches down to one a week.',
  'Neck stiff on the left after a week at the laptop.',
];

export const PLANS = [
  'Keep up the doorway stretch, twice a day.',
  'Review in two weeks.',
  'Try hip work next time.',
  'Suggested heat in the evening.',
];

export const CANCEL_REASONS = ['Has a cold', 'Work trip', 'Childcare fell through'];

export const PLACES = [
  {
    name: 'Garden studio',
    address: '14 Alder Lane\nBristol',
    directions: 'Through the green gate, to the left of the house.',
    videoUrl: null,
  },
  { name: 'Video call', address: null, directions: null, videoUrl: 'https://meet.example.com/maya' },
];

export const PROFILE = {
  phone: '07700 900999',
  contactEmail: 'hello@example.com',
  about:
    'Massage for desk-bound backs, runners and expectant mothers, in a quiet studio at the end of a garden.',
  cancelCutoffHours: 24,
  policy: 'Please give a day’s notice. A later cancellation is charged at half the price.',
};
