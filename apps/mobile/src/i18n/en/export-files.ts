export const exportFiles = {
  title: 'Export records',
  description:
    'The PDF holds the details, microchip number, doses and medicines of {{name}}, ready for the vet. The calendar file holds the upcoming doses.',
  pdf: { action: 'Export PDF', shareTitle: '{{name}}: health record' },
  calendar: {
    action: 'Export calendar (.ics)',
    shareTitle: '{{name}}: vaccine calendar',
    empty: 'There is no upcoming dose to put in a calendar.',
  },
  document: {
    heading: 'Patiyol health record · {{date}}',
    ownerPhone: 'Owner’s phone',
    medicines: 'Current medicines',
    plannedDoses: 'Planned doses (not given yet)',
    givenDoses: 'Given doses',
    none: 'None recorded.',
    overdue: 'overdue',
    columns: {
      medicine: 'Medicine',
      amount: 'Amount',
      schedule: 'Schedule',
      instructions: 'Instructions',
      vaccine: 'Vaccine or treatment',
      dueDate: 'Due',
      dose: 'Dose',
      givenDate: 'Given on',
      vet: 'Vet',
      batch: 'Batch',
    },
    footer:
      'The owner entered these records. They do not replace the official pet passport, and planned dates are a general guide.',
  },
} as const
