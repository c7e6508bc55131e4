import type { StrayDraft } from './stray-form'

const SCALAR_FIELDS = ['species', 'name', 'earTag', 'neutered', 'note', 'position'] as const
export type ScalarField = (typeof SCALAR_FIELDS)[number]

interface Revisions<Value> {
  base: Value
  local: Value
  remote: Value
}

function isEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second)
}

function hasItem<Item>(items: Item[], item: Item): boolean {
  return items.some(other => isEqual(other, item))
}

/** Applies the additions and removals of both sides. */
function mergeLists<Item>(base: Item[], local: Item[], remote: Item[]): Item[] {
  return [
    ...local.filter(item => hasItem(remote, item) || !hasItem(base, item)),
    ...remote.filter(item => !hasItem(base, item) && !hasItem(local, item)),
  ]
}

/** Three-way merge. A field that both sides changed keeps the local value and is reported. */
export function mergeStrayDrafts({ base, local, remote }: Revisions<StrayDraft>): {
  draft: StrayDraft
  conflictingFields: ScalarField[]
} {
  const draft = {
    ...local,
    vaccines: mergeLists(base.vaccines, local.vaccines, remote.vaccines),
    photos: mergeLists(base.photos, local.photos, remote.photos),
  }
  const conflictingFields: ScalarField[] = []
  for (const field of SCALAR_FIELDS) {
    if (isEqual(local[field], base[field])) Object.assign(draft, { [field]: remote[field] })
    else if (!isEqual(remote[field], base[field]) && !isEqual(remote[field], local[field]))
      conflictingFields.push(field)
  }
  return { draft, conflictingFields }
}
