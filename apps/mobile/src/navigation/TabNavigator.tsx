import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import Bell from 'lucide-react-native/icons/bell'
import Heart from 'lucide-react-native/icons/heart'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import PawPrint from 'lucide-react-native/icons/paw-print'
import UserRound from 'lucide-react-native/icons/user-round'
import { Platform, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@/components/ui/Icon'
import { useUnreadCount } from '@/hooks/alerts/use-unread-count'
import { useTranslation } from '@/i18n'
import { AnimalListScreen } from '@/screens/browse/AnimalListScreen'
import { useColors } from '@/theme'
import type { TabRoutes } from '@/lib/navigation/routes'
import { screen } from './screen'

const Wishlist = screen(later => later.WishlistScreen)
const Alerts = screen(later => later.AlertsScreen)
const Feed = screen(later => later.FeedScreen)
const Profile = screen(later => later.ProfileScreen)

const Tab = createBottomTabNavigator<TabRoutes>()
const icons = {
  Animals: PawPrint,
  Wishlist: Heart,
  Alerts: Bell,
  Feed: MessagesSquare,
  Profile: UserRound,
}
const BAR_HEIGHT = 60
/** Left alone, a badge is no wider than its icon, which cuts "99+" short. */
const WIDE_BADGE = { minWidth: 40, end: -24 }

export function TabNavigator() {
  const { t } = useTranslation()
  const colors = useColors()
  const { bottom } = useSafeAreaInsets()
  const unread = useUnreadCount()

  const spokenName = (tab: keyof TabRoutes) =>
    tab === 'Alerts' && unread > 0 ? t('alerts.unreadTab', { unread }) : t(`common.tabs.${tab}`)

  return (
    <Tab.Navigator
      tabBar={props => (
        <View role="navigation">
          <BottomTabBar {...props} />
        </View>
      )}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        // The navigator's own label for iOS is in English, and leaves the badge out.
        tabBarAccessibilityLabel: Platform.select({ ios: spokenName(route.name) }),
        tabBarIcon: ({ focused }) => (
          <Icon
            icon={icons[route.name]}
            size={24}
            filled={focused}
            color={focused ? 'brandText' : 'textSecondary'}
          />
        ),
        tabBarActiveTintColor: colors.brandText,
        tabBarInactiveTintColor: colors.textSecondary,
        // Beside the icon, as in a wide window, the badge would cover the label.
        tabBarLabelPosition: 'below-icon',
        // Five labels have no room to grow.
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
        tabBarLabelStyle: { fontFamily: 'System', fontSize: 12, lineHeight: 16, fontWeight: '600' },
        tabBarBadgeStyle: {
          backgroundColor: colors.brand,
          color: colors.onBrand,
          ...(unread > 99 && WIDE_BADGE),
        },
      })}
    >
      <Tab.Screen name="Animals" component={AnimalListScreen} />
      <Tab.Screen name="Wishlist" component={Wishlist} />
      <Tab.Screen
        name="Alerts"
        component={Alerts}
        options={{ tabBarBadge: unread > 99 ? '99+' : unread || undefined }}
      />
      <Tab.Screen name="Feed" component={Feed} />
      <Tab.Screen name="Profile" component={Profile} />
    </Tab.Navigator>
  )
}
