import type { Coordinates, Stray, Tag } from '@patiyol/shared'

export interface CommunityParams {
  Stray: { strayId: string }
  /** Edits `stray`, or creates a record at `position`. */
  StrayForm: { stray?: Stray; position?: Coordinates | null }
  LostAlert: { alertId: string }
  LostAlertForm: { petId?: string; position?: Coordinates | null }
  PetTag: { petId: string }
  TagForm: { petId: string; tag?: Tag }
  TagScans: { tagId: string }
  TagScanner: undefined
  ScannedTag: { tagId: string }
  EmergencyVets: undefined
}
