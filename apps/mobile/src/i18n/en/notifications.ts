export const notifications = {
  reminderChannel: 'Reminders ({{sound}})',
  alertChannel: 'Nearby alerts and tag scans',
  soundPacks: { system: 'System default', chime: 'Chime', dog: 'Dog', cat: 'Cat', bird: 'Bird' },
  truncation: {
    title: 'Open Patiyol to keep your reminders',
    body: 'Something is due now. Open the app to see it and to schedule the next reminders.',
  },
} as const
