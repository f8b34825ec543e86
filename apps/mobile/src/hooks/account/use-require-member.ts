import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import { mayWrite } from '@/store/account/profile'
import { useSession } from '@/store/account/session'

let waitingAction: (() => void) | undefined

/**
 * Returns a function that runs an action for a member who has a nickname and has agreed to the
 * terms. Anyone else is led through Sign-in and Nickname first, and the action runs when they come back.
 */
export function useRequireMember() {
  const navigation = useNavigation()
  return useCallback(
    (action?: () => void) => {
      const { member } = useSession.getState()
      if (member && mayWrite(member)) return action?.()
      waitingAction = action
      navigation.navigate(member ? 'Nickname' : 'SignIn')
    },
    [navigation]
  )
}

/** Gives the action that led to Sign-in, once. */
export function takeWaitingAction() {
  const action = waitingAction
  waitingAction = undefined
  return action
}
