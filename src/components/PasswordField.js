import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from './FormTextField';
import { IconButton } from './IconButton';

/** A FormTextField with concealed text and a button that reveals it. */
export function PasswordField(fieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FormTextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      trailing={
        <IconButton
          variant="plain"
          icon={isRevealed ? 'visibility-off' : 'visibility'}
          label={isRevealed ? t('auth.hidePassword') : t('auth.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
