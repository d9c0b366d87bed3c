import { useTranslation } from 'react-i18next';

import { describeClosedInvite } from '../../utils/patient/invites';
import { CardSegment, segmentedListStyle } from '../CardSegment';
import { ListRow } from '../ListRow';
import { ScreenList } from '../ScreenList';
import { SectionHeader } from '../SectionHeader';

const STATUS_STYLES = {
  redeemed: { icon: 'check', tone: 'success' },
  expired: { icon: 'timer-off', tone: 'neutral' },
  revoked: { icon: 'block', tone: 'neutral' },
};

/** The redeemed, expired and revoked invites of `query`, below `header`. */
export function InviteList({ query, members, header }) {
  const { t } = useTranslation();
  const closedInvites = query.data?.filter(({ status }) => status !== 'open');

  function renderInvite({ item: invite, index }) {
    return (
      <CardSegment isFirst={index === 0} isLast={index === closedInvites.length - 1}>
        {index === 0 && <SectionHeader title={t('invites.history')} />}
        <ListRow
          title={t(`invites.statuses.${invite.status}`)}
          subtitle={describeClosedInvite(invite, members)}
          {...STATUS_STYLES[invite.status]}
        />
      </CardSegment>
    );
  }

  return (
    <ScreenList
      query={query}
      data={closedInvites}
      renderItem={renderInvite}
      contentContainerStyle={segmentedListStyle}
      errorTitle={t('invites.loadError')}
      ListHeaderComponent={query.data && header}
    />
  );
}
