import { Screen } from '../../components/Screen';

export function ResourcesScreen() {
  return <Screen />;
}
