/** Stands in for a screen whose subject is gone, and goes back as soon as it would show. */
import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'

export function Leave(): null {
  const { goBack } = useNavigation()
  useFocusEffect(useCallback(() => goBack(), [goBack]))
  return null
}
