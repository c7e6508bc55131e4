export type WalksParams = object
