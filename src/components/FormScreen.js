import { useNavigation } from '@react-navigation/native';

import { DiscardChangesDialog } from './DiscardChangesDialog';
import { FormError } from './FormError';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScreenScrollView } from './ScreenScrollView';
import { SubmitButton } from './SubmitButton';

/** The screen around the fields (`children`) of a form. Other props reach ScreenHeader. */
export function FormScreen({ control, submitLabel, onSubmit, children, ...headerProps }) {
  const navigation = useNavigation();

  // A second press during the closing animation must not submit again.
  function handleSubmitPress() {
    if (navigation.isFocused()) {
      onSubmit();
    }
  }

  return (
    <Screen
      header={<ScreenHeader {...headerProps} />}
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
