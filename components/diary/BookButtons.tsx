import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import type { PlainDate } from '@/domain/rules/time'
import { useCramped } from '@/hooks/layout'
import { go } from '@/lib/navigation'

/** With a date, the booking screens open on that day. */
export function BookButtons({ date }: { date?: PlainDate }): ReactElement {
  const cramped = useCramped()
  const shared = { look: date ? 'secondary' : 'primary', className: cramped ? '' : 'grow' } as const
  return (
    <View className={`gap-2.5 ${cramped ? '' : 'flex-row'}`}>
      <Button
        {...shared}
        icon="sparkles-outline"
        label="Book a service"
        onPress={() => go('Services', { date })}
      />
      <Button
        {...shared}
        icon="easel-outline"
        label="Book an amenity"
        onPress={() => go('Amenities', { date })}
      />
    </View>
  )
}
