import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { FormAmount } from '@/components/common/FormAmount'
import { FormField } from '@/components/common/FormField'
import { FormScreen } from '@/components/common/FormScreen'
import { retireVenue } from '@/components/dining/retire'
import { Editing } from '@/components/manage/Editing'
import { FormHour } from '@/components/manage/FormInputs'
import { venueInput } from '@/domain/contracts/venues'
import type { Venue } from '@/domain/contracts/venues'
import { useSubmit } from '@/hooks/forms'
import { saveVenue, setVenueActive, useVenue } from '@/hooks/venues'
import { goBackTo } from '@/lib/navigation'
import type { ScreenProps } from '@/lib/navigation'

const blank = { name: '', description: '', openHour: 9, closeHour: 21, deliveryFee: 0 }

function VenueForm({ venue }: { venue?: Venue }): ReactElement {
  const form = useSubmit({
    schema: venueInput,
    defaults: venue ?? blank,
    send: (values) => saveVenue(venue?.id, values),
    onDone: ({ id }) => goBackTo('ManageMenu', { id })
  })
  return (
    <FormScreen form={form}>
      <FormField form={form} name="name" label="Name" autoCapitalize="words" />
      <FormField form={form} name="description" label="Description (optional)" />
      <View>
        <FormHour form={form} name="openHour" label="Opens" min={0} max={23} />
        <FormHour form={form} name="closeHour" label="Closes" min={1} max={24} />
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
    </FormScreen>
  )
}

const SavedVenue = ({ id }: { id: string }): ReactElement => (
  <Editing read={useVenue(id)}>{(venue) => <VenueForm venue={venue} />}</Editing>
)

export const EditVenueScreen = ({ route: { params } }: ScreenProps<'EditVenue'>): ReactElement =>
  params?.id ? <SavedVenue id={params.id} /> : <VenueForm />
