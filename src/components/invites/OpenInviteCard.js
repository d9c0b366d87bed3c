import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useRevokeInvite } from '../../hooks/patient/useProfileInvites';
import { useCopyText, useShareMessage } from '../../hooks/patient/useSharing';
import { formatInviteCode } from '../../utils/codes';
import { formatCalendarDate } from '../../utils/dateLabels';
import { buildInviteMessage } from '../../utils/patient/invites';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { ConfirmMutationDialog } from '../ConfirmMutationDialog';
import { Logo } from '../Logo';
import { Tag } from '../Tag';

export function OpenInviteCard({ invite, profile }) {
  const { t } = useTranslation();
  const copyMutation = useCopyText(t('invites.copied'));
  const shareMutation = useShareMessage();
  const revokeMutation = useRevokeInvite(profile.id);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const code = formatInviteCode(invite.code);

  return (
    <Card>
      <View style={styles.summary}>
        <Logo size={88} />
        <AppText variant="secondary" align="center">
          {profile.subjectType === 'self'
            ? t('invites.giveToPatient', { name: profile.displayName })
            : t('invites.giveToFamily')}
        </AppText>
        <AppText
          adjustsFontSizeToFit
          variant="display"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={styles.code}
        >
          {code}
        </AppText>
        <Tag
          tone="success"
          label={t('invites.openStatus', { date: formatCalendarDate(invite.expiresAt) })}
          style={styles.status}
        />
      </View>
      <ButtonRow>
        <Button
          isCompact
          variant="tonal"
          icon="content-copy"
          label={t('invites.copy')}
          onPress={() => copyMutation.mutate(code)}
        />
        <Button
          isCompact
          variant="tonal"
          icon="ios-share"
          label={t('invites.share')}
          onPress={() => shareMutation.mutate(buildInviteMessage(invite))}
        />
      </ButtonRow>
      <Button
        isCompact
        variant="destructiveSurface"
        label={t('invites.revoke.action')}
        style={styles.revoke}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmMutationDialog
        isDestructive
        isVisible={isDialogVisible}
        mutation={revokeMutation}
        variables={{ inviteId: invite.id }}
        title={t('invites.revoke.title', { code })}
        message={t('invites.revoke.message')}
        confirmLabel={t('invites.revoke.confirm')}
        successMessage={t('invites.revoke.success')}
        onClose={() => setIsDialogVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  code: { alignSelf: 'stretch', letterSpacing: 2 },
  status: { alignSelf: 'center' },
  revoke: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
