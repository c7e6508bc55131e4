import { useTranslation } from 'react-i18next'
import type { ActiveWalk } from '../../services/walks/walk-recorder'
import { usePetById } from '../pets/use-pet-list'

interface WalkStatus {
  isRecording: boolean
  label: string
}

export function useWalkStatus({ petId, session, isInterrupted }: ActiveWalk): WalkStatus {
  const { t } = useTranslation()
  const name = usePetById(petId)?.name ?? ''
  const status = isInterrupted ? 'interrupted' : session.status
  return { isRecording: status === 'recording', label: t(`walks.status.${status}`, { name }) }
}
