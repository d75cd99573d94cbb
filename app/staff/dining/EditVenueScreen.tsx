import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { FormAmount } from '@/components/common/FormAmount'
import { FormField, useBinding } from '@/components/common/FormField'
import { Problem } from '@/components/common/Labelled'
import { Unloaded } from '@/components/common/ReadState'
import { Row } from '@/components/common/Row'
import { Screen } from '@/components/common/Screen'
import { Stepper } from '@/components/common/Stepper'
import { retireVenue } from '@/components/dining/retire'
import { venueInput } from '@/domain/contracts/venues'
import type { Venue } from '@/domain/contracts/venues'
import { formatMinute } from '@/domain/rules/wording'
import { useSubmit } from '@/hooks/forms'
import { useAccount } from '@/hooks/session'
import { saveVenue, setVenueActive, useVenue } from '@/hooks/venues'
import { goBackTo } from '@/lib/navigation'
import type { ScreenProps } from '@/lib/navigation'

const blank = { name: '', description: '', openHour: 9, closeHour: 21, deliveryFee: 0 }

function VenueForm({ venue }: { venue?: Venue }): ReactElement {
  const { locale } = useAccount().building
  const form = useSubmit({
    schema: venueInput,
    defaults: venue ?? blank,
    send: (values) => saveVenue(venue?.id, values),
    onDone: ({ id }) => goBackTo('ManageMenu', { id })
  })
  const opens = useBinding({ form, name: 'openHour' })
  const closes = useBinding({ form, name: 'closeHour' })
  return (
    <Screen
      problem={form.problem}
      footer={<Button label="Save" busyLabel="Saving…" busy={form.busy} onPress={form.submit} />}>
      <FormField form={form} name="name" label="Name" autoCapitalize="words" />
      <FormField form={form} name="description" label="Description (optional)" />
      <View>
        <Row
          title="Opens"
          detail={formatMinute(opens.value * 60, locale)}
          trailing={<Stepper label="Opening hour" max={23} {...opens} />}
        />
        <Row
          title="Closes"
          detail={formatMinute(closes.value * 60, locale)}
          trailing={<Stepper label="Closing hour" min={1} max={24} {...closes} />}
        />
        <Problem message={closes.error} />
      </View>
      <FormAmount form={form} name="deliveryFee" label="Delivery fee" />
      {venue &&
        (venue.active ? (
          <Button label="Retire this venue" look="danger" onPress={() => retireVenue(venue)} />
        ) : (
          <Button
            label="Bring it back"
            look="secondary"
            onPress={() => setVenueActive(venue.id, true)}
          />
        ))}
    </Screen>
  )
}

function SavedVenue({ id }: { id: string }): ReactElement {
  const read = useVenue(id)
  return read.data ? <VenueForm venue={read.data} /> : <Unloaded read={read} />
}

export const EditVenueScreen = ({ route: { params } }: ScreenProps<'EditVenue'>): ReactElement =>
  params?.id ? <SavedVenue id={params.id} /> : <VenueForm />
