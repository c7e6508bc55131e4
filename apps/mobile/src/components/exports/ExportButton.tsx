import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import FileText from 'lucide-react-native/icons/file-text'
import Share from 'lucide-react-native/icons/share'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Pet } from '../../database/schema/pets'
import { useServiceContext } from '../../hooks/use-service-context'
import { shareDoseCalendar, shareHealthRecord } from '../../services/exports/export-records'
import { showToast } from '../../store/overlay-store'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { IconButton } from '../ui/IconButton'
import { Sheet } from '../ui/Sheet'

export function ExportButton({ pet }: { pet: Pet }): ReactElement {
  const { t } = useTranslation()
  const context = useServiceContext()
  const [isOpen, setIsOpen] = useState(false)

  async function exportPdf(): Promise<void> {
    await shareHealthRecord(context, pet)
    setIsOpen(false)
  }

  async function exportCalendar(): Promise<void> {
    const eventCount = await shareDoseCalendar(context, pet)
    setIsOpen(false)
    if (eventCount === 0) showToast({ message: t('exportFiles.calendar.empty'), isError: true })
  }

  return (
    <>
      <IconButton icon={Share} label={t('exportFiles.title')} onPress={() => setIsOpen(true)} />
      <Sheet title={t('exportFiles.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <AppText color="on-surface-variant">
          {t('exportFiles.description', { name: pet.name })}
        </AppText>
        <Button icon={FileText} label={t('exportFiles.pdf.action')} onPress={exportPdf} />
        <Button
          icon={CalendarPlus}
          variant="outline"
          label={t('exportFiles.calendar.action')}
          onPress={exportCalendar}
        />
      </Sheet>
    </>
  )
}
