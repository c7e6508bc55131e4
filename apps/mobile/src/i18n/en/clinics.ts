export const clinics = {
  title: 'Emergency vets',
  unnamed: 'Veterinary clinic',
  call: 'Call',
  noPhone: 'No phone number listed',
  callFirst: 'Call first',
  callFirstDetail: 'Hours can change. Make sure a vet is there before you set off.',
  noneOpen: 'We don’t know of a clinic within 20 km that is open right now. These may be.',
  datasetDate: 'Clinic data from {{date}}',
  searchMaps: 'Search in the maps app',
  searchText: 'emergency vet',
  groups: { open: 'Open now', stale: 'Open when last checked', unknown: 'Hours unknown' },
  status: {
    open: 'Open now',
    alwaysOpen: 'Open 24 hours',
    openUntil: 'Open until {{time}}',
    stale: 'May be closed now',
    unknown: 'Hours unknown',
  },
  location: {
    title: 'Where are you?',
    message: 'Patiyol needs your location to find the nearest open clinics.',
  },
  empty: {
    title: 'No clinic found nearby',
    message: 'Our list has no open clinic within 20 km. Your maps app may know of one.',
  },
} as const
