import { StackActions } from '@react-navigation/native';

/** Closes every pushed screen and shows the tab `tabName`. */
export function navigateToTab(navigation, tabName, params) {
  navigation.dispatch(StackActions.popTo('Tabs', { screen: tabName, params }));
}
