import { useNavigation } from '@react-navigation/native';

import { DiscardChangesDialog } from '../DiscardChangesDialog';
import { FormError } from '../FormError';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { ScreenScrollView } from '../ScreenScrollView';
import { SubmitButton } from '../SubmitButton';

/** The frame of the food, step and template forms. Other props reach ScreenHeader. */
export function PlanFormLayout({ control, submitLabel, onSubmit, children, ...headerProps }) {
  const navigation = useNavigation();

  // A second press during the closing animation must not submit again.
  function handleSubmitPress() {
    if (navigation.isFocused()) {
      onSubmit();
    }
  }

  return (
    <Screen
      header={<ScreenHeader variant="close" {...headerProps} />}
      actions={
        <>
          <FormError control={control} />
          <SubmitButton control={control} label={submitLabel} onPress={handleSubmitPress} />
        </>
      }
    >
      <ScreenScrollView>{children}</ScreenScrollView>
      <DiscardChangesDialog control={control} />
    </Screen>
  );
}
