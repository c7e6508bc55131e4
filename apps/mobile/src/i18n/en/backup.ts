export const backup = {
  title: 'Backup and restore',
  subtitle: 'All records and photos in one file',
  shareTitle: 'Patiyol backup',
  introduction: {
    title: 'Your records are only on this phone',
    message:
      'Make a backup and keep it somewhere else, such as your cloud drive. On a new phone, restore from that file.',
  },
  privacy: 'The file is not encrypted and holds your walk routes. Keep it private.',
  create: 'Make a backup',
  pick: 'Restore from a file',
  restore: 'Restore this backup',
  restored: 'Your records are restored',
  progress: {
    create: 'Making the backup…',
    inspect: 'Checking the file…',
    restore: 'Restoring your records…',
  },
  contents: {
    title: 'This backup holds',
    createdAt: 'Made',
    pets: 'Pets',
    vaccineDoses: 'Given doses',
    reminders: 'Reminders',
    walks: 'Walks',
    savedDeals: 'Saved deals',
    photos: 'Photos',
    notice: 'Restoring replaces the records, saved deals and settings on this phone.',
  },
  confirm: {
    title: 'Replace the records on this phone?',
    message:
      'The current records of {{petNames}} are removed and cannot be brought back. A pet that is not in the backup also loses its QR tag and lost alert.',
    action: 'Replace',
  },
  unchanged: 'Nothing on this phone was changed.',
  errors: {
    foreign: 'This file isn’t a Patiyol backup. Choose a file that ends in .patiyol.',
    damaged: 'This backup is damaged or incomplete. Download it again, or choose another one.',
    oversized: 'A backup can be at most {{maxMegabytes}} MB, and this one is larger.',
    newer: 'This backup is from a newer version of Patiyol. Update the app, then try again.',
    walkActive: 'End and save your walk before you restore.',
  },
} as const
