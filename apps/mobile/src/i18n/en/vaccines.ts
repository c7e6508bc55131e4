export const vaccines = {
  sections: { vaccines: 'Vaccines', reminders: 'Reminders', history: 'History' },
} as const
