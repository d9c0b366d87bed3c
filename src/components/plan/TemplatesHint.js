import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDraftState } from '../../context/PlanDraftContext';
import { isDraftEmpty } from '../../services/planDraft/draftState';
import { Button } from '../Button';

/** Offers the templates while the draft is empty. */
export function TemplatesHint() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEmpty = useDraftState(isDraftEmpty);

  if (!isEmpty) {
    return null;
  }
  return (
    <Button
      variant="surface"
      icon="library-books"
      label={t('plan.emptyHint')}
      onPress={() => navigation.navigate('PlanTemplates')}
    />
  );
}
