import { CardRow } from './CardRow';
import { showMenu } from './overlays/overlayStore';

/** A CardRow that shows the selected one of `options` (`{value, label, leading?}`) and opens a menu of them. */
export function SelectRow({ title, options, value, onChange, ...rowProps }) {
  const items = options.map((option) => ({
    ...option,
    isSelected: option.value === value,
    onPress: () => onChange(option.value),
  }));
  const selectedLabel = items.find(({ isSelected }) => isSelected)?.label;
  return (
    <CardRow
      title={title}
      value={selectedLabel}
      onPress={(event) => showMenu({ title, items, event })}
      {...rowProps}
    />
  );
}
