import { Screen } from '../components/Screen';

export function SettingsNavigator() {
  return <Screen />;
}
