import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { FormAmount } from '@/components/common/FormAmount'
import { FormChips, FormField } from '@/components/common/FormField'
import { FormScreen } from '@/components/common/FormScreen'
import { retireDish } from '@/components/dining/retire'
import { Editing } from '@/components/manage/Editing'
import { dishInput } from '@/domain/contracts/venues'
import type { Dish } from '@/domain/contracts/venues'
import { ingredients } from '@/domain/rules/diet'
import { sentenceCase } from '@/domain/rules/wording'
import { useSubmit } from '@/hooks/forms'
import { saveDish, setDishActive, useDish, useVenue } from '@/hooks/venues'
import { goBackTo } from '@/lib/navigation'
import type { ScreenProps } from '@/lib/navigation'

const ingredientOptions = ingredients.map((value) => ({ value, label: sentenceCase(value) }))

function DishForm({ venueId, dish }: { venueId: string; dish?: Dish }): ReactElement {
  const form = useSubmit({
    schema: dishInput,
    defaults: dish ?? { name: '', description: '', section: '', contains: [] },
    send: (values) => saveDish(venueId, dish?.id, values),
    onDone: () => goBackTo('ManageMenu', { id: venueId })
  })
  return (
    <FormScreen form={form}>
      <FormField form={form} name="name" label="Name" />
      <FormField form={form} name="description" label="Description (optional)" />
      <FormField
        form={form}
        name="section"
        label="Menu section"
        placeholder="Starters, Mains, Drinks…"
      />
      <FormAmount form={form} name="price" label="Price" />
      <FormChips
        form={form}
        name="contains"
        label="Contains (diet and allergy warnings rely on this)"
        multiple
        options={ingredientOptions}
      />
      {dish &&
        (dish.active ? (
          <Button label="Retire this dish" look="danger" onPress={() => retireDish(dish)} />
        ) : (
          <Button
            label="Bring it back"
            look="secondary"
            onPress={() => setDishActive(dish.id, true)}
          />
        ))}
    </FormScreen>
  )
}

const SavedDish = ({ id }: { id: string }): ReactElement => (
  <Editing read={useDish(id)}>{(dish) => <DishForm venueId={dish.venueId} dish={dish} />}</Editing>
)

const NewDish = ({ venueId }: { venueId: string }): ReactElement => (
  <Editing read={useVenue(venueId)}>{({ id }) => <DishForm venueId={id} />}</Editing>
)

export const EditDishScreen = ({ route: { params } }: ScreenProps<'EditDish'>): ReactElement =>
  params.id ? <SavedDish id={params.id} /> : <NewDish venueId={params.venueId} />
