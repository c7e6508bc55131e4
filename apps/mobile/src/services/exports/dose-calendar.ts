import { addDays, MINUTE_MS } from '@patiyol/shared'
import type { TFunction } from 'i18next'
import ICAL from 'ical.js'
import type { PlannedDoseEntry } from '../vaccines/vaccine-record'

/** From the midnight that starts the due day: 09:00 a week before, a day before and on the day. */
const ALARM_TRIGGERS = ['-P6DT15H', '-PT15H', 'PT9H']

// ical.js does not count the space that starts a continuation line; the limit is 75 octets.
ICAL.foldLength = 74

function createComponent(
  name: string,
  properties: Record<string, string | number | ICAL.Time | ICAL.Duration>,
  children: ICAL.Component[] = []
): ICAL.Component {
  const component = new ICAL.Component(name)
  for (const [key, value] of Object.entries(properties)) component.addPropertyWithValue(key, value)
  for (const child of children) component.addSubcomponent(child)
  return component
}

export function renderDoseCalendar(
  { petName, doses, nowMs }: { petName: string; doses: PlannedDoseEntry[]; nowMs: number },
  t: TFunction
): string {
  const events = doses.map(dose => {
    const summary = `${petName}: ${dose.name}`
    return createComponent(
      'vevent',
      {
        uid: `${dose.id}@patiyol`,
        dtstamp: ICAL.Time.fromJSDate(new Date(nowMs), true),
        // A calendar replaces an imported event only with one of a higher sequence.
        sequence: Math.floor(nowMs / MINUTE_MS),
        dtstart: ICAL.Time.fromDateString(dose.dueDate),
        dtend: ICAL.Time.fromDateString(addDays(dose.dueDate, 1)),
        summary,
        description: [dose.seriesLabel, t('vaccines.disclaimer')].filter(Boolean).join('\n'),
        transp: 'TRANSPARENT',
      },
      ALARM_TRIGGERS.map(trigger =>
        createComponent('valarm', {
          action: 'DISPLAY',
          description: summary,
          trigger: ICAL.Duration.fromString(trigger),
        })
      )
    )
  })
  const calendar = createComponent(
    'vcalendar',
    { version: '2.0', prodid: '-//Patiyol//Vaccine schedule//EN' },
    events
  )
  return `${calendar.toString()}\r\n`
}
