import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Logo } from '../Logo';

export function ConnectCard({ onPress }) {
  const { t } = useTranslation();

  return (
    <Card>
      <ListRow
        leading={<Logo size={54} />}
        title={t('explore.connect.title')}
        subtitle={t('explore.connect.message')}
      />
      <Button icon="vpn-key" label={t('explore.connect.action')} onPress={onPress} />
    </Card>
  );
}
