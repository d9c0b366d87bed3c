import { Screen } from '../components/Screen';

export function PlanNavigator() {
  return <Screen />;
}
