import { colors } from '../constants/theme';
import { BottomSheet } from './BottomSheet';
import { DividedList } from './DividedList';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** Selects one of `options`, each `{ value, label, description?, leading? }`, and then closes. */
export function OptionSheet({ isVisible, title, options, value, onChange, onDismiss, children }) {
  function selectOption(option) {
    onDismiss();
    onChange(option.value);
  }

  return (
    <BottomSheet isVisible={isVisible} title={title} onDismiss={onDismiss}>
      <DividedList role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            leading={option.leading}
            title={option.label}
            subtitle={option.description}
            trailing={<RadioIcon isSelected={option.value === value} />}
            onPress={() => selectOption(option)}
          />
        ))}
      </DividedList>
      {children}
    </BottomSheet>
  );
}

export function RadioIcon({ isSelected }) {
  if (isSelected) {
    return <Icon name="radio-button-checked" color={colors.primary} />;
  }
  return <Icon name="radio-button-unchecked" color={colors.outline} />;
}
