import { colors } from '../constants/theme';
import { BottomSheet } from './BottomSheet';
import { DividedList } from './DividedList';
import { ListRow } from './ListRow';

/** A menu of `actions`, each `{ label, icon, description?, isDestructive?, onPress }`. */
export function ActionSheet({ isVisible, title, actions, onDismiss }) {
  function runAction(action) {
    onDismiss();
    action.onPress();
  }

  return (
    <BottomSheet isVisible={isVisible} title={title} onDismiss={onDismiss}>
      <DividedList>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            icon={action.icon}
            tone={action.isDestructive ? 'accent' : 'primary'}
            title={action.label}
            titleColor={action.isDestructive ? colors.accent : undefined}
            subtitle={action.description}
            trailing={null}
            onPress={() => runAction(action)}
          />
        ))}
      </DividedList>
    </BottomSheet>
  );
}
