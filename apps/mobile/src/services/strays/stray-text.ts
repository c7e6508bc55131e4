import type { Stray } from '@patiyol/shared'
import type { TFunction } from 'i18next'
import type { StrayDraft } from './stray-form'
import type { ScalarField } from './merge-stray'

export function getStrayName(t: TFunction, { name, earTag, species }: Stray): string {
  return name ?? [t(`strays.unnamed.${species}`), earTag].filter(Boolean).join(' · ')
}

/** "Ear tag: TR-34", in the words of the form. */
export function describeStrayField(t: TFunction, draft: StrayDraft, field: ScalarField): string {
  const values = {
    ...draft,
    species: t(`pets.species.${draft.species}`),
    neutered: t(`strays.neutered.${draft.neutered}`),
    position: t('strays.conflict.moved'),
  }
  return `${t(`strays.fields.${field}`)}: ${values[field] || t('strays.conflict.cleared')}`
}
