import { createContext, Fragment, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type Props = { children: ReactNode };

/** Shows a sheet, or with null takes it away. */
type ShowSheet = (id: string, sheet: ReactNode) => void;

export const SheetContext = createContext<ShowSheet | null>(null);

/**
 * Draws a screen's sheets above all of it, tab bar included. A native modal would do that too, but
 * iOS drops one that opens or closes while a screen is changing.
 */
export default function SheetHost({ children }: Props): ReactNode {
  const [sheets, setSheets] = useState<{ id: string; sheet: ReactNode }[]>([]);
  const show = useCallback<ShowSheet>((id, sheet) => {
    setSheets((open) => [
      ...open.filter((one) => one.id !== id),
      ...(sheet ? [{ id, sheet }] : []),
    ]);
  }, []);

  return (
    <SheetContext value={show}>
      <View aria-hidden={sheets.length > 0} collapsable={false} style={styles.screen}>
        {children}
      </View>
      {sheets.map(({ id, sheet }) => (
        <Fragment key={id}>{sheet}</Fragment>
      ))}
    </SheetContext>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
