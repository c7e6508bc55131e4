export const notifications = {
  reminderChannel: 'Reminders ({{sound}})',
  alertChannel: 'Nearby alerts and tag scans',
  soundPacks: { system: 'System default', chime: 'Chime', dog: 'Dog', cat: 'Cat', bird: 'Bird' },
  truncation: {
    title: 'Open Patiyol to keep your reminders',
    body: 'Something is due now. Open the app to see it and to schedule the next reminders.',
  },
  dose: {
    weekBefore: {
      title: '{{pet}}: {{vaccine}} in a week',
      body: 'Due {{date}}. A good time to plan it.',
    },
    dayBefore: {
      title: '{{pet}}: {{vaccine}} tomorrow',
      body: 'Due {{date}}. Have the booklet ready.',
    },
    dueDay: {
      title: '{{pet}}: {{vaccine}} today',
      body: 'Mark it done afterwards to keep the schedule right.',
    },
  },
  overdue: {
    title_one: '{{count}} dose is overdue',
    title_other: '{{count}} doses are overdue',
    more: '{{names}} and {{omittedCount}} more',
  },
  birthday: {
    title: 'Happy birthday, {{name}}!',
    body: '{{name}} turns {{age}} today.',
    estimatedBody: 'By your estimate, {{name}} turns {{age}} about now.',
  },
  status: {
    title: 'Notifications',
    on: 'Notifications are on',
    off: 'Notifications are off',
    offDetail: 'You won’t be reminded of vaccines or medicine.',
    turnOn: 'Turn on notifications',
    nothingPlanned: 'Nothing to remind you of yet',
    nothingPlannedDetail: 'Add a vaccine schedule or a reminder in Health.',
    scheduledUntil: 'All scheduled up to {{date}}',
    completeDetail_one: '{{count}} notification is waiting on this phone.',
    completeDetail_other: '{{count}} notifications are waiting on this phone.',
    truncatedDetail:
      'A phone holds only so many. Later ones are added whenever you open Patiyol, and it tells you if they run out.',
    failed: 'Some reminders couldn’t be scheduled',
    failedDetail: 'Tap to try again.',
    upcoming: 'Coming next',
    sendTest: 'Send a test notification',
    testTitle: 'Notifications work',
    testBody: 'Your reminders will look and sound like this.',
    testSent: 'Sent. If nothing appeared, check Do Not Disturb.',
    exactAlarms: 'Allow on-time reminders',
    exactAlarmsDetail: 'Without “Alarms & reminders”, Android can be up to an hour late',
    systemSettings: 'Phone settings',
    systemSettingsDetail: 'Banners, sound and the lock screen',
  },
} as const
