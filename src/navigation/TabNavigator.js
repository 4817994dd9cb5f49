import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CameraScreen } from '../screens/Camera/CameraScreen';
import { ConversationScreen } from '../screens/Conversation/ConversationScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TranslateScreen } from '../screens/Translate/TranslateScreen';
import { VoiceScreen } from '../screens/Voice/VoiceScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Translate" component={TranslateScreen} />
      <Tab.Screen name="Camera" component={CameraScreen} />
      <Tab.Screen name="Voice" component={VoiceScreen} />
      <Tab.Screen name="Conversation" component={ConversationScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
