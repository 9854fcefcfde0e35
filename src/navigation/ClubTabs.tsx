import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconType } from '@/components/Icon';
import { BookOpenIcon, CalendarDaysIcon, HistoryIcon, LibraryIcon } from '@/components/icons';
import { Text } from '@/components/Text';
import { useDisplayNamePrompt } from '@/features/members/useDisplayNameSheet';
import { HistoryScreen } from '@/screens/HistoryScreen';
import { MeetingsScreen } from '@/screens/MeetingsScreen';
import { NowScreen } from '@/screens/NowScreen';
import { ProposalsScreen } from '@/screens/ProposalsScreen';
import type { ClubTabParams, RouteProps } from './types';

const Tabs = createBottomTabNavigator<ClubTabParams>();

const TAB_BAR_HEIGHT = 60;

function getTabOptions(label: string, icon: IconType): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon icon={icon} size={22} color={focused ? 'accentText' : 'textSecondary'} />
    ),
    tabBarLabel: ({ focused }) => (
      <Text
        variant={focused ? 'label' : 'caption'}
        color={focused ? 'accentText' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={{ fontSize: 12, flexShrink: 0 }}
      >
        {label}
      </Text>
    ),
  };
}

export function ClubTabs({ route }: RouteProps<'ClubHome'>): ReactElement {
  const params = { clubId: route.params.clubId };
  const insets = useSafeAreaInsets();
  useDisplayNamePrompt(params.clubId);
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2, elevation: 0 },
      }}
    >
      <Tabs.Screen
        name="Now"
        component={NowScreen}
        initialParams={params}
        options={getTabOptions('Now', BookOpenIcon)}
      />
      <Tabs.Screen
        name="Proposals"
        component={ProposalsScreen}
        initialParams={params}
        options={getTabOptions('Proposals', LibraryIcon)}
      />
      <Tabs.Screen
        name="Meetings"
        component={MeetingsScreen}
        initialParams={params}
        options={getTabOptions('Meetings', CalendarDaysIcon)}
      />
      <Tabs.Screen
        name="History"
        component={HistoryScreen}
        initialParams={params}
        options={getTabOptions('History', HistoryIcon)}
      />
    </Tabs.Navigator>
  );
}
