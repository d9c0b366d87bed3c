import { Screen } from '../../components/Screen';

export function WeekScreen() {
  return <Screen />;
}
