import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { GroupScreen } from '../screens/groups/GroupScreen';
import { GroupsScreen } from '../screens/groups/GroupsScreen';
import { STACK_SCREEN_OPTIONS } from './screenOptions';

const Stack = createNativeStackNavigator();

export function GroupsNavigator() {
  return (
    <Stack.Navigator initialRouteName="GroupList" screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="GroupList" component={GroupsScreen} />
      <Stack.Screen name="Group" component={GroupScreen} />
    </Stack.Navigator>
  );
}
