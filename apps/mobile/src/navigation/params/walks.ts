export interface WalksParams {
  ActiveWalk: undefined
  WalkDetail: { walkId: string }
  WalkStory: { walkId: string }
}
