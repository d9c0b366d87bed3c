import { colors } from '../../constants/theme';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { SelectionAnimation } from '../SelectionAnimation';
import { CompletionTags } from './CompletionTags';

/** A routine, safe-food or note step, which one tap marks as done. */
export function ChecklistStepRow({ step, completion, onPress }) {
  const isDone = completion?.state === 'done';

  return (
    <ListRow
      role="checkbox"
      aria-checked={isDone}
      aria-disabled={!onPress}
      title={step.title}
      subtitle={step.instructions}
      footnote={<CompletionTags completion={completion} />}
      trailing={<DoneIndicator isDone={isDone} />}
      onPress={onPress}
    />
  );
}

export function DoneIndicator({ isDone }) {
  return (
    <SelectionAnimation isSelected={isDone}>
      <Icon
        name={isDone ? 'check-circle' : 'radio-button-unchecked'}
        size={28}
        color={isDone ? colors.success : colors.outline}
      />
    </SelectionAnimation>
  );
}
