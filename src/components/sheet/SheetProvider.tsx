import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { Column } from '../Stack';
import { Sheet } from './Sheet';
import { SheetContext, type SheetController, type SheetRequest } from './SheetContext';

/**
 * Shows one bottom sheet at a time, over the navigator. It is a view rather than a native modal,
 * because iOS drops a picker or share sheet that is presented while a modal is closing.
 */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [active, setActive] = useState<{ key: number; request: SheetRequest } | null>(null);
  const lastKey = useRef(0);
  const controller = useMemo<SheetController>(
    () => ({
      show(request) {
        Keyboard.dismiss();
        setActive({ key: ++lastKey.current, request });
      },
      close: () => setActive(null),
    }),
    [],
  );

  const isOpen = active !== null;
  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      controller.close();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, controller]);

  return (
    <SheetContext value={controller}>
      <Column fill aria-hidden={isOpen} collapsable={false}>
        {children}
      </Column>
      {active && (
        <Sheet
          request={active.request}
          contentKey={active.key}
          onClose={() => setActive((current) => (current === active ? null : current))}
        />
      )}
    </SheetContext>
  );
}
