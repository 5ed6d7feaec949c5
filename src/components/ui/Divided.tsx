import { Children, Fragment, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

type Props = { rule: StyleProp<ViewStyle>; children: ReactNode };

/** Its children, with a rule between each and the next. */
export default function Divided({ rule, children }: Props): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={index}>
      {index > 0 && <View style={rule} />}
      {child}
    </Fragment>
  ));
}
