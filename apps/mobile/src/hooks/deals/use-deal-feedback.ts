import { fetchOwnDealFeedback } from '../../api/deals'
import { submitDealFeedback } from '../../services/deals/deal-catalog'
import { useServerMutation } from '../server/use-server-mutation'
import { useServerQuery } from '../server/use-server-query'

const FEEDBACK_QUERY_KEY = ['deals', 'feedback']

interface DealFeedbackState {
  /** Undefined for a guest and before the account has answered. */
  ownAnswer: boolean | undefined
  isPending: boolean
  submitAnswer: (worked: boolean) => Promise<unknown>
}

export function useDealFeedback(dealId: string): DealFeedbackState {
  // All of the account's answers are requested, so the server does not learn which deal is open.
  const { data: answers = [] } = useServerQuery(FEEDBACK_QUERY_KEY, fetchOwnDealFeedback, {
    requiresSignIn: true,
  })
  const { mutateAsync, isPending } = useServerMutation(
    async (_api, worked: boolean, context) => {
      await submitDealFeedback(context, { dealId, worked })
      return [...answers, { dealId, worked }]
    },
    { showsErrorToast: true, invalidatedKeys: [['deals']], getResultKey: () => FEEDBACK_QUERY_KEY }
  )
  return {
    ownAnswer: answers.find(answer => answer.dealId === dealId)?.worked,
    isPending,
    submitAnswer: mutateAsync,
  }
}
