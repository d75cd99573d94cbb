import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Row } from '@/components/common/Row'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { useCanManage } from '@/hooks/manage'
import { go } from '@/lib/navigation'

const sections = [
  {
    heading: 'Front desk',
    isForManagers: false,
    links: [
      ['PendingUsers', 'Waiting to join', 'person-add-outline'],
      ['AccessLog', 'Access log', 'reader-outline'],
      ['Profile', 'Your profile', 'person-circle-outline']
    ]
  },
  {
    heading: 'Community',
    isForManagers: false,
    links: [
      ['ComposeUpdate', 'New announcement', 'megaphone-outline'],
      ['ComposePoll', 'New poll', 'stats-chart-outline'],
      ['DeskEvents', 'Events', 'calendar-outline'],
      ['DeskCommunity', 'Updates, polls and forum', 'people-outline'],
      ['ReportedPosts', 'Reported posts', 'flag-outline']
    ]
  },
  {
    heading: 'Building',
    isForManagers: true,
    links: [
      ['ManageUnits', 'Units and households', 'business-outline'],
      ['ManageStaff', 'Staff', 'id-card-outline'],
      ['ManageAmenities', 'Amenities', 'easel-outline'],
      ['ManageServices', 'Services', 'shirt-outline'],
      ['ManageVenues', 'Venues and menus', 'restaurant-outline'],
      ['ManageDoors', 'Doors', 'key-outline'],
      ['GateDevices', 'Gate devices', 'qr-code-outline'],
      ['ExportCharges', 'Export charges', 'download-outline']
    ]
  }
] as const

export function ManageScreen(): ReactElement {
  const canManage = useCanManage()
  return (
    <Screen title="Manage">
      {sections
        .filter(({ isForManagers }) => canManage || !isForManagers)
        .map(({ heading, links }) => (
          <View key={heading}>
            <Text variant="section">{heading}</Text>
            {links.map(([screen, title, icon]) => (
              <Row key={screen} icon={icon} title={title} onPress={() => go(screen)} />
            ))}
          </View>
        ))}
    </Screen>
  )
}
