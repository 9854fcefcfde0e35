import type { AccessibilityProps } from 'react-native';
import { ArrowDownIcon, ArrowUpIcon } from './icons';
import type { SheetOption } from './sheet/SheetContext';

export function moveItem<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}

/** The menu equivalents of dragging the item at `index`. */
export function getMoveOptions<Item>(
  items: readonly Item[],
  index: number,
  onReorder: (items: Item[]) => unknown,
): SheetOption[] {
  return [
    { label: 'Move up', icon: ArrowUpIcon, to: index - 1 },
    { label: 'Move down', icon: ArrowDownIcon, to: index + 1 },
  ]
    .filter(({ to }) => to >= 0 && to < items.length)
    .map(({ to, ...option }) => ({
      ...option,
      onPress: () => onReorder(moveItem(items, index, to)),
    }));
}

/** Offers `options` to screen readers as custom actions of a control. */
export function toAccessibilityActions(
  options: SheetOption[],
): Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: options.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      options.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}
