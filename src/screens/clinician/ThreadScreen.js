import { Screen } from '../../components/Screen';

export function ThreadScreen() {
  return <Screen />;
}
