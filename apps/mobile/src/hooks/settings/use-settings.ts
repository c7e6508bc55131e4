import type { UseMutationResult } from '@tanstack/react-query'
import { useStore } from 'zustand'
import { updateSettings } from '../../services/settings/settings'
import type { Settings } from '../../store/settings-store'
import { useLocalMutation } from '../use-local-data'
import { useServiceContext } from '../use-service-context'

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useServiceContext().settingsStore, settings => settings[key])
}

export function useUpdateSettings(): UseMutationResult<void, Error, Partial<Settings>> {
  return useLocalMutation(updateSettings)
}
