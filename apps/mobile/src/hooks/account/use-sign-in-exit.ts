import { useNavigation } from '@react-navigation/native'
import { useCallback, useEffect } from 'react'
import { takeWaitingAction } from './use-require-member'

/** Returns how to go back and resume what the user was doing. Backing out drops that action. */
export function useSignInExit() {
  const navigation = useNavigation()

  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        // Sign-in replaces itself with Nickname, which carries on.
        if (data.action.type !== 'REPLACE') takeWaitingAction()
      }),
    [navigation]
  )

  return useCallback(() => {
    // A slow answer may arrive after the user has left.
    if (!navigation.isFocused()) return
    const action = takeWaitingAction()
    navigation.goBack()
    action?.()
  }, [navigation])
}
