import { Screen } from '../../components/Screen';

export function CaseloadScreen() {
  return <Screen />;
}
