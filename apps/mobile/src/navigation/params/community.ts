export interface CommunityParams {
  EmergencyVets: undefined
  TagScanner: undefined
  ScannedTag: { tagId: string }
}
