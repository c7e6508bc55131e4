import type { ItemReference } from '@patiyol/shared'

export interface AccountParams {
  SignIn: undefined
  ReportItem: ItemReference
  BlockedAuthors: undefined
}
