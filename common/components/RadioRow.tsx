import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface RadioRowProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ title, subtitle, isSelected, onSelect }: RadioRowProps): ReactNode {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect}>
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            color={isSelected ? 'primary' : 'inputBorder'}
          />
        }
      />
    </Touchable>
  );
}
