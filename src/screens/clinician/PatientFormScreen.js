import { Screen } from '../../components/Screen';

export function PatientFormScreen() {
  return <Screen />;
}
