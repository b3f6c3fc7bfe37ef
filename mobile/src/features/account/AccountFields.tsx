/** Email and password fields that password managers recognize. */
import { useState, type ComponentProps, type ReactElement } from 'react'
import { TextField } from '../../ui/TextField'
import { IconButton } from '../../ui/IconButton'
import { EyeIcon, EyeOffIcon } from '../../ui/icons'

type Props = Omit<ComponentProps<typeof TextField>, 'label'>

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const

export function EmailField(field: Props): ReactElement {
  return (
    <TextField
      {...field}
      {...AS_TYPED}
      label="Email"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
    />
  )
}

export function PasswordField({ isNew, ...field }: Props & { isNew?: boolean }): ReactElement {
  const [shown, setShown] = useState(false)
  return (
    <TextField
      {...field}
      {...AS_TYPED}
      label="Password"
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      end={
        <IconButton
          icon={shown ? EyeOffIcon : EyeIcon}
          tone="quiet"
          spoken={shown ? 'Hide what I typed' : 'Show what I typed'}
          onPress={() => setShown(!shown)}
        />
      }
    />
  )
}
