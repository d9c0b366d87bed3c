import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useOpenLink } from '../../hooks/explore/useOpenLink';
import { getEmailUrl, getPhoneUrl } from '../../utils/explore/links';
import { joinDetails } from '../../utils/text';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Tag } from '../Tag';
import { WrapRow } from '../WrapRow';

function listContacts({ phone, email, website }) {
  return [
    phone && { method: 'phone', icon: 'call', url: getPhoneUrl(phone) },
    email && { method: 'email', icon: 'email', url: getEmailUrl(email) },
    website && { method: 'website', icon: 'language', url: website },
  ].filter(Boolean);
}

export const ProviderCard = memo(function ProviderCard({ provider }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { name, region, specialties } = provider;
  const contacts = listContacts(provider);
  const telehealthLabel = provider.telehealth
    ? t('explore.provider.telehealth')
    : t('explore.provider.noTelehealth');

  return (
    <Card>
      <ListRow icon="local-hospital" title={name} subtitle={joinDetails(region, telehealthLabel)} />
      <WrapRow>
        {specialties.map((specialty) => (
          <Tag key={specialty} tone="secondary" label={specialty} />
        ))}
      </WrapRow>
      {contacts.length > 0 && (
        <WrapRow>
          {contacts.map(({ method, icon, url }) => (
            <Button
              key={method}
              isCompact
              variant="tonal"
              icon={icon}
              label={t(`explore.provider.contacts.${method}.label`)}
              aria-label={t(`explore.provider.contacts.${method}.description`, { name })}
              style={styles.contact}
              onPress={() => openLink(url)}
            />
          ))}
        </WrapRow>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  contact: { flexGrow: 1, minWidth: '30%', paddingHorizontal: spacing.sm },
});
