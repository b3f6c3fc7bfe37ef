/** Shows the privacy page and the terms. */
import type { ReactElement } from 'react'
import { Section } from '../../ui/Card'
import { BackBar } from '../../ui/Headers'
import { Screen } from '../../ui/Screen'
import { Words } from '../../ui/Words'
import { PRIVACY, TERMS, type Page } from './pages'

export function PrivacyScreen(): ReactElement {
  return <Reading title="Privacy" page={PRIVACY} />
}

export function TermsScreen(): ReactElement {
  return <Reading title="Terms" page={TERMS} />
}

function Reading({ title, page }: { title: string; page: Page }): ReactElement {
  return (
    <Screen reading header={<BackBar title={title} />}>
      {Object.entries(page).map(([heading, text]) => (
        <Section key={heading} label={heading}>
          <Words>{text}</Words>
        </Section>
      ))}
    </Screen>
  )
}
