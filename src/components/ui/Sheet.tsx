import {
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';
import { SheetContext } from './SheetHost';
import SheetPanel from './SheetPanel';

type Props = ComponentProps<typeof SheetPanel>;

/** Open for as long as it is rendered, and drawn by the screen's `SheetHost`. */
export default function Sheet(props: Props): ReactNode {
  const id = useId();
  const show = useContext(SheetContext)!;

  // A keyboard left open by the screen would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  useLayoutEffect(() => {
    show(id, <SheetPanel {...props} />);
    return () => show(id, null);
  }, [id, props, show]);

  return null;
}
