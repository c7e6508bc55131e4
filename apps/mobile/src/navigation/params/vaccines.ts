export interface VaccinesParams {
  ProtocolForm: { petId: string; isNewSpecies?: boolean }
  BookletForm: { petId: string }
  VaccineDetail: { itemId: string }
  /** Without `itemId`, a new custom vaccine. */
  VaccineForm: { petId: string; itemId?: string }
  /** `itemId` is preselected. `isBackfill` leaves the date empty. */
  DoseForm: { petId: string; itemId?: string; isBackfill?: boolean }
  DoseEdit: { itemId: string; doseId: string }
  NotificationStatus: undefined
}
