import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Button } from '@/components/common/Button'

import type { DiaryAction } from './presenter'

/** An item's actions, as a detail screen lists them. */
export const ActionButtons = ({ actions }: { actions: DiaryAction[] }): ReactElement => (
  <View className="gap-2">
    {actions.map(({ label, icon, run, danger, inline }) => (
      <Button
        key={label}
        label={label}
        icon={icon}
        onPress={run}
        look={danger ? 'danger' : inline === 'primary' ? 'primary' : 'secondary'}
      />
    ))}
  </View>
)
