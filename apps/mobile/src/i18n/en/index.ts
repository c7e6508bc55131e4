import { account } from './account'
import { backup } from './backup'
import { clinics } from './clinics'
import { common } from './common'
import { deals } from './deals'
import { exportFiles } from './export-files'
import { hazards } from './hazards'
import { lost } from './lost'
import { map } from './map'
import { notifications } from './notifications'
import { onboarding } from './onboarding'
import { pets } from './pets'
import { reminders } from './reminders'
import { settings } from './settings'
import { strays } from './strays'
import { tags } from './tags'
import { vaccines } from './vaccines'
import { walks } from './walks'

export const en = {
  account,
  backup,
  clinics,
  common,
  deals,
  exportFiles,
  hazards,
  lost,
  map,
  notifications,
  onboarding,
  pets,
  reminders,
  settings,
  strays,
  tags,
  vaccines,
  walks,
}
