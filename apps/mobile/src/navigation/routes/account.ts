import { SignInScreen } from '../../screens/account/SignInScreen'
import { BlockedAuthorsScreen } from '../../screens/moderation/BlockedAuthorsScreen'
import { ReportItemScreen } from '../../screens/moderation/ReportItemScreen'
import type { AccountParams } from '../params/account'
import type { RouteTable } from './route-table'

export const ACCOUNT_ROUTES: RouteTable<AccountParams> = {
  SignIn: { component: SignInScreen, isModal: true },
  ReportItem: { component: ReportItemScreen, isModal: true },
  BlockedAuthors: { component: BlockedAuthorsScreen },
}
