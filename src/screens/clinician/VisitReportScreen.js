import { Screen } from '../../components/Screen';

export function VisitReportScreen() {
  return <Screen />;
}
