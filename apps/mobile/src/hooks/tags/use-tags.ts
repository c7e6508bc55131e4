import type { SaveTagInput, Tag } from '@patiyol/shared'
import { fetchOwnTags } from '../../api/tags'
import { revokeTag, saveTag } from '../../services/tags/save-tag'
import { useServerMutation, type ServerMutation } from '../server/use-server-mutation'
import { useServerQuery, type ServerQuery } from '../server/use-server-query'

const OWN_TAGS_KEY = ['tags', 'own']
/** Each mutation resolves to the new list, so that the screen is right before the refetch. */
const MUTATION_OPTIONS = { invalidatedKeys: [['tags']], getResultKey: () => OWN_TAGS_KEY }

export function useOwnTags(): ServerQuery<Tag[]> {
  return useServerQuery(OWN_TAGS_KEY, fetchOwnTags, { requiresSignIn: true, staleTimeMs: 0 })
}

export function useSaveTag(): ServerMutation<Tag[], SaveTagInput> {
  const { data: tags = [] } = useOwnTags()
  return useServerMutation(async (_api, input: SaveTagInput, context) => {
    const tag = await saveTag(context, input)
    return [...tags.filter(other => other.petId !== tag.petId), tag]
  }, MUTATION_OPTIONS)
}

export function useRevokeTag(): ServerMutation<Tag[], Tag> {
  const { data: tags = [] } = useOwnTags()
  return useServerMutation(
    async (_api, tag: Tag, context) => {
      await revokeTag(context, tag)
      return tags.filter(other => other.tagId !== tag.tagId)
    },
    { ...MUTATION_OPTIONS, showsErrorToast: true }
  )
}
