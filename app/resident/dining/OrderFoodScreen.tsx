import { useEffect } from 'react'
import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Awaiting } from '@/components/booking/Found'
import { CartStep } from '@/components/dining/CartStep'
import { MenuView } from '@/components/dining/MenuView'
import { ModeStep } from '@/components/dining/ModeStep'
import { TimeStep } from '@/components/dining/TimeStep'
import { VenueStep } from '@/components/dining/VenueStep'
import { WizardProgress } from '@/components/dining/WizardProgress'
import { answer, cart, forgetEmptyCart } from '@/hooks/cart'
import type { Cart } from '@/hooks/cart'
import { useMenu } from '@/hooks/dining'
import { useStore } from '@/lib/store'

function StepAtVenue({ venueId, draft }: { venueId: string; draft: Cart }): ReactElement {
  const read = useMenu(venueId)
  const { step, mode, time } = draft
  const menu = read.data
  if (!menu) return <Awaiting read={read} />
  if (step === 'Items' || !menu.active)
    return <MenuView venueId={venueId} onContinue={() => answer()} />
  if (step === 'How' || !mode) return <ModeStep venue={menu} chosen={mode} />
  if (step === 'When' || !time) return <TimeStep venue={menu} chosen={time} />
  return <CartStep menu={menu} draft={{ ...draft, venueId, mode, time }} />
}

export function OrderFoodScreen(): ReactElement {
  const draft = useStore(cart)
  const { step, venueId } = draft
  useEffect(() => forgetEmptyCart, [])
  return (
    <View className="flex-1">
      <WizardProgress draft={draft} />
      {step === 'Venue' || !venueId ? (
        <VenueStep />
      ) : (
        <StepAtVenue venueId={venueId} draft={draft} />
      )}
    </View>
  )
}
