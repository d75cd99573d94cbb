import type { ReactElement } from 'react'

import { MenuView } from '@/components/dining/MenuView'
import { answer } from '@/hooks/cart'
import { go } from '@/lib/navigation'
import type { ScreenProps } from '@/lib/navigation'

function continueInWizard(): void {
  answer()
  go('OrderFood')
}

export const MenuScreen = ({ route }: ScreenProps<'Menu'>): ReactElement => (
  <MenuView venueId={route.params.id} onContinue={continueInWizard} />
)
