import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { FileLocation } from '../../platform/files'
import { recordError } from '../../services/crash-reports'
import {
  createStoryCard,
  type StoryCardInput,
} from '../../services/walks/story-card/create-story-card'
import { useLanguage } from '../use-formatter'
import { useServiceContext } from '../use-service-context'

export function useStoryCardQuery(input: StoryCardInput): UseQueryResult<FileLocation> {
  const context = useServiceContext()
  const { walk, ...options } = input
  return useQuery({
    queryKey: ['story-card', walk.id, options, useLanguage()],
    queryFn: () =>
      createStoryCard(context, input).catch((error: unknown) => {
        recordError(context.platform, error)
        throw error
      }),
    staleTime: Infinity,
    // The OS can empty the cache directory between two visits.
    gcTime: 0,
  })
}
