import { Screen } from '../../components/Screen';

export function PatientScreen() {
  return <Screen />;
}
