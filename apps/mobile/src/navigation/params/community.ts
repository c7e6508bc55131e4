export type CommunityParams = object
