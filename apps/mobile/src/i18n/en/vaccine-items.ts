export const vaccineItems = {
  dhppi: {
    name: 'DHPPi',
    purpose:
      'The combination shot. It protects against distemper, infectious hepatitis, parvovirus and parainfluenza.',
    note: 'Turkish clinics repeat it every year. WSAVA allows 3 years for the distemper, hepatitis and parvovirus parts; parainfluenza is yearly.',
  },
  hcpch: {
    name: 'HCPCh',
    purpose:
      'The combination shot. It protects against cat flu (herpesvirus and calicivirus), panleukopenia and chlamydia.',
    note: 'Turkish clinics repeat it every year. WSAVA allows 3 years for the panleukopenia part; chlamydia is yearly.',
  },
  rabies: {
    name: 'Rabies',
    purpose: 'Protects against rabies, which is fatal and can pass to people.',
    note: 'Some products need a repeat 21 days after the first dose. If your vet says so, change the due date.',
  },
  bordetella: {
    name: 'Bordetella',
    purpose: 'Protects against kennel cough, which spreads wherever dogs meet.',
    note: 'A vaccine given in the nose or by mouth needs only one dose, so you can end the series there.',
  },
  lyme: {
    name: 'Lyme',
    purpose: 'Protects against Lyme disease, which ticks carry.',
    note: 'It doesn’t replace tick treatment.',
  },
  leishmania: {
    name: 'Leishmania',
    purpose: 'Lowers the risk of leishmaniasis, which sand flies carry.',
    note: 'A blood test comes first. The vaccine may be unavailable in Türkiye.',
  },
  leptospira: {
    name: 'Leptospira',
    purpose:
      'Protects against leptospirosis, which spreads through standing water and can pass to people.',
    note: 'If the sticker of the combination shot has an L, it is already included.',
  },
  felv: {
    name: 'FeLV',
    purpose:
      'Protects against feline leukaemia virus, which spreads between cats in close contact.',
    note: 'A blood test comes first. After the first year, ask your vet whether an indoor cat still needs it.',
  },
  'myxo-rhd': {
    name: 'Myxomatosis and RHD',
    purpose: 'Protects against myxomatosis and rabbit haemorrhagic disease.',
    note: 'Rabbit vaccines may be unavailable in Türkiye.',
  },
  exam: {
    name: 'Yearly exam',
    purpose: 'Birds and rabbits hide illness. A yearly check finds it early.',
    note: 'Look for a vet who treats exotic pets.',
  },
  polyomavirus: {
    name: 'Polyomavirus',
    purpose: 'Protects against avian polyomavirus, which is most dangerous to young parrots.',
    note: 'Ask your vet whether your bird needs it.',
  },
  'internal-parasites': {
    name: 'Worming',
    purpose: 'Treats intestinal worms, some of which can pass to people.',
    note: 'Every 2 weeks until 12 weeks old, monthly until 6 months, then every 3 months.',
  },
  'external-parasites': {
    name: 'Fleas and ticks',
    purpose: 'Protects against fleas, ticks and the diseases that they carry.',
    note: 'Some products last longer than a month. Change the interval to match yours.',
  },
} as const
