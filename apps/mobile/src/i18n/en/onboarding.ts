export const onboarding = {
  tagline: 'Vaccines, walks and your neighbourhood’s animals, all in one app. No ads.',
  chooseTheme: 'Choose your look',
  notificationsTitle: 'Never miss a dose',
  notificationsMessage: 'Get a reminder before each vaccine and medicine.',
  allowNotifications: 'Allow notifications',
  notificationsAllowed: 'Notifications are on',
  continueAsGuest: 'Continue as guest',
  privacy: 'No account needed. Your records stay on this phone.',
} as const
