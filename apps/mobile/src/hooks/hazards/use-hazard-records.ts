import { useStore } from 'zustand'
import { selectHazardDrafts } from '../../database/repositories/hazard-drafts'
import { selectHazardWarnings } from '../../database/repositories/hazard-warnings'
import type { HazardDraft, HazardSnapshot, HazardWarning } from '../../database/schema/hazards'
import { getHazardSnapshotStore } from '../../services/hazards/hazard-snapshot'
import { useLocalQuery } from '../use-local-data'
import { useServiceContext } from '../use-service-context'

export function useHazardSnapshot(): HazardSnapshot | null | undefined {
  return useStore(getHazardSnapshotStore(useServiceContext()), state => state.snapshot)
}

export function useHazardWarnings(walkId: string): HazardWarning[] {
  return (
    useLocalQuery(['hazard-warnings', walkId], ({ database }) =>
      database.read(db => selectHazardWarnings(db, walkId))
    ).data ?? []
  )
}

export function useHazardDrafts(): HazardDraft[] {
  return (
    useLocalQuery(['hazard-drafts'], ({ database }) => database.read(selectHazardDrafts)).data ?? []
  )
}
